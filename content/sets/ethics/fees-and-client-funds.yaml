id: ethics-fees-and-client-funds
areaId: ethics
title: Fees and client funds
order: 6
isPremium: true
keyRules:
  - >-
    Every fee must be reasonable, and a contingent fee needs a written agreement signed by the
    client.
  - >-
    Contingent fees are barred in criminal defense and for securing a divorce or an amount of
    support.
  - >-
    A lawyer may not share legal fees with a nonlawyer, although staff may join a firm-wide profit-sharing
    plan.
  - >-
    Client money, including fees paid in advance, stays in a trust account until it is earned
    or paid out.
  - Disputed funds remain in trust, and the undisputed part is paid promptly.
items:
  - id: ethics-fees-and-client-funds-contingent-fee
    kind: term
    prompt: Contingent fee
    answer: >-
      A lawyer's charge that is owed only if the matter succeeds, usually as a share of the recovery.
    explanation: It lets a client who cannot pay by the hour bring a claim.
    authority: ABA Model Rule 1.5(c)
  - id: ethics-fees-and-client-funds-trust-account
    kind: term
    prompt: Client trust account
    answer: >-
      Any bank account in which a lawyer holds other people's money apart from the firm's own.
    explanation: Settlement proceeds and unearned fees belong there.
    authority: ABA Model Rule 1.15(a)
  - id: ethics-fees-and-client-funds-iolta
    kind: term
    prompt: IOLTA
    answer: >-
      A program that sends the interest on pooled small or short-term client deposits to fund
      legal aid.
    explanation: The letters stand for Interest on Lawyers' Trust Accounts.
    authority: Brown v. Legal Foundation of Washington, 538 U.S. 216 (2003)
  - id: ethics-fees-and-client-funds-commingling
    kind: term
    prompt: Commingling
    answer: Mixing a client's money with the lawyer's or the firm's own.
    explanation: It is a violation even if the client loses nothing.
    authority: ABA Model Rule 1.15(a)
  - id: ethics-fees-and-client-funds-misappropriation
    kind: term
    prompt: Misappropriation
    answer: Using a client's money for an unauthorized purpose, even temporarily.
    explanation: When it is done knowingly, disbarment is the usual sanction.
    authority: ABA Model Rules 1.15 and 8.4(c)
  - id: ethics-fees-and-client-funds-general-retainer
    kind: term
    prompt: General retainer
    answer: A payment made solely to secure a lawyer's availability for a period.
    explanation: Unlike an advance, it is not a prepayment for particular work.
    authority: ABA Formal Op. 505
  - id: ethics-fees-and-client-funds-advance-fee
    kind: term
    prompt: Advance fee
    answer: Money paid up front for legal work that has not yet been done.
    explanation: It remains the client's money until the lawyer earns it.
    authority: ABA Model Rule 1.15(c)
  - id: ethics-fees-and-client-funds-fee-splitting
    kind: term
    prompt: Fee splitting
    answer: Dividing what a client pays for legal services with someone else.
    explanation: It is allowed between firms on conditions, but generally not with a nonlawyer.
    authority: ABA Model Rules 1.5(e) and 5.4(a)
  - id: ethics-fees-and-client-funds-charging-lien
    kind: term
    prompt: Charging lien
    answer: A lawyer's claim against a client's judgment or settlement to secure unpaid fees.
    explanation: State law decides whether it exists and how it is enforced.
    authority: ABA Model Rule 1.8(i)(1)
  - id: ethics-fees-and-client-funds-three-way
    kind: term
    prompt: Three-way reconciliation
    answer: >-
      A comparison of the bank statement, the account journal and the total of all client ledgers.
    explanation: If the three figures differ, the firm must find the error at once.
    authority: Standard trust accounting practice
  - id: ethics-fees-and-client-funds-hourly-writing
    kind: tf
    prompt: >-
      The ABA Model Rules require every hourly fee agreement to be in writing and signed by the
      client.
    answer: false
    explanation: >-
      The basis or rate must be communicated, preferably in writing. A signed writing is mandatory
      for contingent fees, though some states require more.
    authority: ABA Model Rule 1.5(b)-(c)
  - id: ethics-fees-and-client-funds-bank-charges
    kind: tf
    prompt: >-
      A lawyer may keep enough firm money in a trust account to cover the bank's service charges.
    answer: true
    explanation: >-
      This narrow exception keeps bank charges from being paid with client money. A larger cushion
      of firm money would be commingling.
    authority: ABA Model Rule 1.15(b)
  - id: ethics-fees-and-client-funds-agreed-fee
    kind: tf
    prompt: >-
      A fee cannot be unreasonable under the ABA Model Rules if the client agreed to it in writing.
    answer: false
    explanation: >-
      A lawyer may not agree to, charge or collect an unreasonable fee. Reasonableness depends
      on factors such as time, difficulty, local rates and results, whatever the client signed.
    authority: ABA Model Rule 1.5(a)
  - id: ethics-fees-and-client-funds-nonlawyer-partner
    kind: tf
    prompt: >-
      Under the ABA Model Rules, a senior paralegal may buy a small ownership share in the law
      firm where she works.
    answer: false
    explanation: >-
      A nonlawyer may not be a partner in or own any part of a law practice. The rule protects
      lawyers' independent judgment, and only a few jurisdictions depart from it.
    authority: ABA Model Rule 5.4(b), (d)
  - id: ethics-fees-and-client-funds-other-property
    kind: tf
    prompt: >-
      The duty to safeguard client property covers items such as jewelry and stock certificates
      as well as money.
    answer: true
    explanation: >-
      Property other than money must be identified as the client's and appropriately protected.
      A safe deposit box is a common method.
    authority: ABA Model Rule 1.15(a)
  - id: ethics-fees-and-client-funds-barred-contingency
    kind: mcq
    prompt: Under the ABA Model Rules, in which matter is a contingent fee prohibited?
    options:
      - Collecting a business debt
      - Suing for a personal injury
      - Defending a client against a felony charge
      - Contesting a property tax bill
    answer: Defending a client against a felony charge
    explanation: >-
      A lawyer may not charge a contingent fee to defend a criminal case. Such fees are allowed
      in most civil matters, including debt collection.
    authority: ABA Model Rule 1.5(d)(2)
  - id: ethics-fees-and-client-funds-advance-deposit
    kind: mcq
    prompt: >-
      A new client pays $5,000 toward future hourly work. Under the ABA Model Rules, where does
      the money go?
    options:
      - Into the trust account
      - Into the operating account, with a credit on the ledger
      - Half into each of the firm's two accounts
      - Into the operating account
    answer: Into the trust account
    explanation: >-
      Fees paid in advance are deposited in trust and withdrawn only as they are earned. A bookkeeping
      credit does not keep the money separate from the firm's.
    authority: ABA Model Rule 1.15(c)
  - id: ethics-fees-and-client-funds-disputed-fee
    kind: mcq
    prompt: >-
      A firm holds a $90,000 settlement in trust and claims a $30,000 fee. The client says that
      the fee should be $20,000. There are no other claims. How much must stay in trust?
    options:
      - $30,000
      - $90,000
      - $10,000
      - $60,000
    answer: $10,000
    explanation: >-
      Only the disputed $10,000 is held until the disagreement is resolved. The client promptly
      receives $60,000 and the firm $20,000, because holding everything would pressure the client
      to give in.
    authority: ABA Model Rule 1.15(e)
  - id: ethics-fees-and-client-funds-payroll-loan
    kind: mcq
    prompt: >-
      A lawyer tells a paralegal to move $8,000 of client money from trust to cover payroll, promising
      to replace it on Friday. What should the paralegal do?
    options:
      - Make the transfer if no client needs the money before Friday
      - Refuse, and take the matter to another lawyer responsible for the firm
      - Make the transfer once the instruction is in writing
      - Refuse, unless the transfer is recorded as a loan that pays interest
    answer: Refuse, and take the matter to another lawyer responsible for the firm
    explanation: >-
      Borrowing client money is misappropriation even if it is repaid and no one is hurt. A written
      instruction would not excuse the paralegal's knowing participation.
    authority: ABA Model Rule 1.15(a); NALA Code of Ethics, Canon 3
  - id: ethics-fees-and-client-funds-bonus
    kind: mcq
    prompt: Which way of paying a paralegal is permitted under the ABA Model Rules?
    options:
      - A bonus payable only if a named case is won
      - A year-end bonus from a plan based on the firm's overall profits
      - A fixed payment for each new client whom the paralegal brings to the firm
      - Ten percent of the fee in each case the paralegal works on
    answer: A year-end bonus from a plan based on the firm's overall profits
    explanation: >-
      Nonlawyer employees may take part in a compensation plan based on overall profits. Pay tied
      to the fee in a particular case is fee sharing, and pay for bringing in clients is a barred
      referral payment.
    authority: ABA Model Rules 5.4(a)(3) and 7.2(b)
  - id: ethics-fees-and-client-funds-two-firms
    kind: mcq
    prompt: >-
      Lawyers in two firms will divide a reasonable fee equally, although one will do nearly all
      the work. The client agrees to the shares in writing. What else do the ABA Model Rules require?
    options:
      - A judge must approve the division before the work begins
      - The two lawyers must bill at the same hourly rate
      - Each lawyer must assume joint responsibility for the matter
      - Nothing, because the client has agreed
    answer: Each lawyer must assume joint responsibility for the matter
    explanation: >-
      A division must either match the work performed or rest on joint responsibility for the
      representation. The client's written agreement is necessary but not sufficient.
    authority: ABA Model Rule 1.5(e)
  - id: ethics-fees-and-client-funds-fee-award
    kind: mcq
    prompt: >-
      A prevailing civil rights plaintiff seeks attorney's fees under federal law in a city where
      firms bill paralegal time separately. How may substantive paralegal work be compensated?
    options:
      - At the paralegal's hourly wage
      - At the supervising lawyer's rate
      - At market rates
      - Not at all, since it is overhead
    answer: At market rates
    explanation: >-
      A reasonable attorney's fee includes paralegal work at prevailing market rates where that
      is the local billing practice. The award is not limited to what the paralegal costs the
      firm.
    authority: Missouri v. Jenkins, 491 U.S. 274 (1989)
  - id: ethics-fees-and-client-funds-recorded-as-lawyer
    kind: mcq
    prompt: >-
      A lawyer asks a paralegal to record her ten hours of research under the lawyer's name so
      that they can be billed at the lawyer's rate. Is this proper?
    options:
      - Yes, if the lawyer reviews and adopts the research
      - Yes, if the total stays within the client's budget
      - No, because research by a paralegal cannot be billed
      - No, because it misrepresents who did the work
    answer: No, because it misrepresents who did the work
    explanation: >-
      A bill must truthfully show who worked and at what rate. The lawyer may bill the time spent
      reviewing the research, but review does not turn the paralegal's hours into the lawyer's.
    authority: ABA Model Rules 1.5(a) and 8.4(c)
  - id: ethics-fees-and-client-funds-unearned-balance
    kind: mcq
    prompt: >-
      A client pays a $6,000 advance that the agreement calls "nonrefundable," then discharges
      the lawyer after $1,500 has been earned. Under the ABA Model Rules, what must the lawyer
      refund?
    options:
      - $6,000
      - $4,500
      - Nothing
      - $3,000
    answer: $4,500
    explanation: >-
      When a representation ends, any unearned advance must be returned. Calling an advance nonrefundable
      does not make it earned.
    authority: ABA Model Rule 1.16(d); ABA Formal Op. 505
  - id: ethics-fees-and-client-funds-check-arrives
    kind: mcq
    prompt: >-
      A settlement check payable to a client and the firm arrives in the mail. What must the firm
      do?
    options:
      - Deposit it in the operating account and pay the client from there
      - Cash it and deliver the client's share in person
      - Hold it in the file until the next billing cycle
      - Promptly notify the client and deposit the check in the trust account
    answer: Promptly notify the client and deposit the check in the trust account
    explanation: >-
      A lawyer must give prompt notice of funds received and keep them separate from the firm's.
      Passing the check through the operating account is commingling even though part of it is
      the fee.
    authority: ABA Model Rule 1.15(a), (d)
  - id: ethics-fees-and-client-funds-ledger-shortfall
    kind: mcq
    prompt: >-
      A pooled trust account holds $50,000, of which $300 belongs to one client. A $500 filing
      fee is due in that client's case. What is the proper course?
    options:
      - Pay $500 from trust and bill the client for $200 the same day
      - Move $200 from another client's ledger until the next billing
      - Pay $500 from trust, since the account has ample funds
      - Get $200 more from the client or advance it from firm funds
    answer: Get $200 more from the client or advance it from firm funds
    explanation: >-
      A firm may pay out for a client only what it holds for that client. Paying $500 from trust
      would spend $200 of other clients' money, however quickly it is replaced.
    authority: ABA Model Rule 1.15(a)
  - id: ethics-fees-and-client-funds-medical-lien
    kind: mcq
    prompt: >-
      A hospital holds a valid lien on part of a client's settlement, which is in the firm's trust
      account. The client demands all of the money. What should the firm do with the contested
      part?
    options:
      - Pay it to the hospital without telling the client
      - Hold it until the dispute is resolved
      - Move it to the operating account for safekeeping
      - Pay it to the client, whose instructions control
    answer: Hold it until the dispute is resolved
    explanation: >-
      A lawyer must protect a third person's valid claim to funds in the lawyer's hands. The client's
      instruction does not override the lien, and the lawyer should not decide the dispute alone.
    authority: ABA Model Rule 1.15(e)
  - id: ethics-fees-and-client-funds-agreement-terms
    kind: mcq
    prompt: Under the ABA Model Rules, what must a contingent fee agreement state?
    options:
      - Whether expenses are deducted before or after the fee is calculated
      - The number of hours that the case will take
      - The amount that the lawyer expects to recover
      - The name of each paralegal who will work on it
    answer: Whether expenses are deducted before or after the fee is calculated
    explanation: >-
      The order of deduction changes what the client receives, so the agreement must spell it
      out along with the percentages. No prediction of the recovery is required.
    authority: ABA Model Rule 1.5(c)
  - id: ethics-fees-and-client-funds-record-retention
    kind: mcq
    prompt: How long does ABA Model Rule 1.15 suggest that trust account records be kept?
    options:
      - Three years after the date of each deposit
      - Until the client has cashed the final check
      - Five years after the representation ends
      - One year after the representation ends
    answer: Five years after the representation ends
    explanation: >-
      The Model Rule proposes five years, counted from the end of the representation and not from
      each transaction. States may choose a different period.
    authority: ABA Model Rule 1.15(a)
  - id: ethics-fees-and-client-funds-cost-markup
    kind: mcq
    prompt: >-
      A court reporter charges a firm $800 for a transcript. With no agreement on markups, the
      firm bills the client $1,000 as a disbursement. Is this proper?
    options:
      - Yes, a firm may add a reasonable profit to its costs
      - No, the firm may pass on only its actual cost
      - Yes, if other local reporters charge $1,000
      - No, transcripts are overhead that the firm must absorb
    answer: No, the firm may pass on only its actual cost
    explanation: >-
      Without the client's agreement, a third party's charge is billed at what the firm paid.
      A transcript is a proper case expense, but it is not a source of profit.
    authority: ABA Model Rule 1.5(a); ABA Formal Op. 93-379
  - id: ethics-fees-and-client-funds-earned-fees
    kind: mcq
    prompt: >-
      A firm has earned and billed $3,000 of a client's advance, and the client agrees with the
      bill. The lawyer wants to leave it in trust for a year as a reserve. Is this proper?
    options:
      - Yes, if the ledger labels it as the firm's
      - No, unless the firm pays the client interest on the reserve
      - Yes, because extra money in trust cannot harm a client
      - No, leaving the firm's money in trust is commingling
    answer: No, leaving the firm's money in trust is commingling
    explanation: >-
      Once fees are earned and undisputed, they are the firm's money and should be withdrawn within
      a reasonable time. Leaving them in trust can expose client funds to the firm's creditors.
    authority: ABA Model Rule 1.15(a)-(c)
