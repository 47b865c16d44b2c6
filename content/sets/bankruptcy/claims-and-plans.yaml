id: bankruptcy-claims-and-plans
areaId: bankruptcy
title: Claims, avoidance and repayment plans
order: 3
isPremium: true
keyRules:
  - >-
    A claim is secured up to the value of its collateral, and unsecured claims are paid by priority
    class and then pro rata.
  - >-
    A trustee may recover a payment that favored a creditor in the 90 days before filing, or in
    the year before if the creditor was an insider.
  - >-
    A trustee may undo a transfer made within two years before filing to defraud creditors, or
    for too little value while the debtor was insolvent.
  - >-
    A Chapter 13 debtor keeps property and pays creditors for three to five years, giving them
    at least what Chapter 7 would.
  - >-
    A Chapter 11 debtor usually stays in control and proposes a plan on which impaired classes
    of creditors vote.
items:
  - id: bankruptcy-claims-and-plans-proof-of-claim
    kind: term
    prompt: Proof of claim
    answer: A creditor's signed statement of the amount that it is owed and the basis for it.
    explanation: A copy of any writing on which the debt is based should be attached.
    authority: 11 U.S.C. § 501; Fed. R. Bankr. P. 3001
  - id: bankruptcy-claims-and-plans-priority
    kind: term
    prompt: Priority claim
    answer: An unsecured debt that the Code ranks ahead of other unsecured debts for payment.
    explanation: Support, administrative expenses, recent wages and certain taxes are examples.
    authority: 11 U.S.C. § 507(a)
  - id: bankruptcy-claims-and-plans-preference
    kind: term
    prompt: Preferential transfer
    answer: >-
      An insolvent debtor's payment of an old debt shortly before filing that gives one creditor
      more than its share.
    explanation: It can be recovered even though the debt was valid and no one meant any wrong.
    authority: 11 U.S.C. § 547(b)
  - id: bankruptcy-claims-and-plans-fraudulent-transfer
    kind: term
    prompt: Fraudulent transfer
    answer: >-
      A disposal of assets made to evade creditors, or for too little value while insolvent.
    explanation: Many state statutes now call it a voidable transaction.
    authority: 11 U.S.C. § 548(a)(1)
  - id: bankruptcy-claims-and-plans-insider
    kind: term
    prompt: Insider
    answer: >-
      A person so close to the debtor, such as a relative or an officer, that their dealings get
      extra scrutiny.
    explanation: The Code's list of such persons is illustrative and not complete.
    authority: 11 U.S.C. § 101(31)
  - id: bankruptcy-claims-and-plans-dip
    kind: term
    prompt: Debtor in possession
    answer: >-
      A Chapter 11 filer that keeps control of its business and has most of a trustee's powers.
    explanation: It owes fiduciary duties to the estate and its creditors.
    authority: 11 U.S.C. §§ 1101(1), 1107
  - id: bankruptcy-claims-and-plans-disclosure
    kind: term
    prompt: Disclosure statement
    answer: >-
      The court-approved document that gives creditors enough information to vote on a Chapter
      11 plan.
    explanation: It ordinarily must be approved before votes are solicited.
    authority: 11 U.S.C. § 1125
  - id: bankruptcy-claims-and-plans-cramdown
    kind: term
    prompt: Cramdown
    answer: Approval of a plan over the objection of a class of creditors that voted against it.
    explanation: >-
      The plan must be fair and equitable to that class and must not discriminate unfairly.
    authority: 11 U.S.C. § 1129(b)
  - id: bankruptcy-claims-and-plans-disposable-income
    kind: term
    prompt: Disposable income
    answer: What a Chapter 13 debtor has left each month after reasonably necessary expenses.
    explanation: >-
      If the trustee objects, a plan must commit all of it or pay unsecured claims in full.
    authority: 11 U.S.C. § 1325(b)
  - id: bankruptcy-claims-and-plans-strong-arm
    kind: term
    prompt: Strong-arm power
    answer: >-
      A trustee's right to defeat unperfected interests as though it were a lien creditor on the
      filing date.
    explanation: It can turn a lender that failed to perfect into an unsecured creditor.
    authority: 11 U.S.C. § 544(a)
  - id: bankruptcy-claims-and-plans-no-objection
    kind: tf
    prompt: >-
      A properly filed proof of claim is deemed allowed unless a party in interest objects.
    answer: true
    explanation: >-
      The creditor needs no hearing or order to have its claim allowed. The court decides the
      amount only if someone objects.
    authority: 11 U.S.C. § 502(a)
  - id: bankruptcy-claims-and-plans-individual-reorganization
    kind: tf
    prompt: Chapter 11 is available to individuals as well as to businesses.
    answer: true
    explanation: >-
      Most people who could file under Chapter 7 may also file under Chapter 11. Individuals use
      it mainly when their debts are too large for Chapter 13.
    authority: 11 U.S.C. § 109(d); Toibb v. Radloff, 501 U.S. 157 (1991)
  - id: bankruptcy-claims-and-plans-creditor-ballots
    kind: tf
    prompt: Unsecured creditors vote on whether to accept a Chapter 13 plan.
    answer: false
    explanation: >-
      Chapter 13 has no voting. Creditors may object, but the court confirms a plan that meets
      the Code's standards.
    authority: 11 U.S.C. §§ 1324, 1325
  - id: bankruptcy-claims-and-plans-when-discharged
    kind: tf
    prompt: >-
      A Chapter 13 debtor ordinarily receives a discharge as soon as the plan is confirmed.
    answer: false
    explanation: >-
      The discharge ordinarily comes only after all plan payments are completed. Discharge on
      confirmation is the usual rule for a corporation in Chapter 11.
    authority: 11 U.S.C. §§ 1141(d)(1), 1328(a)
  - id: bankruptcy-claims-and-plans-cosigner-protection
    kind: tf
    prompt: >-
      Filing under Chapter 13 generally stops a creditor from collecting a consumer debt from
      an individual who cosigned it.
    answer: true
    explanation: >-
      Chapter 13 includes a codebtor stay for consumer debts. Chapter 7 gives cosigners no such
      protection.
    authority: 11 U.S.C. § 1301(a)
  - id: bankruptcy-claims-and-plans-bar-date
    kind: mcq
    prompt: >-
      A firm represents an unsecured trade creditor in a Chapter 13 case. What deadline should
      the paralegal calendar for the proof of claim?
    options:
      - 90 days after the plan is confirmed
      - 30 days after the meeting of creditors
      - 70 days after the order for relief
      - 180 days after the order for relief
    answer: 70 days after the order for relief
    explanation: >-
      Most creditors have 70 days after the order for relief in a Chapter 13 case. The 180-day
      period is for governmental units.
    authority: Fed. R. Bankr. P. 3002(c)
  - id: bankruptcy-claims-and-plans-undersecured
    kind: mcq
    prompt: >-
      A lender is owed $50,000 and has a valid lien on business equipment worth $30,000. How is
      its claim treated in the owner's Chapter 7 case?
    options:
      - As $30,000 secured and $20,000 general unsecured
      - As $50,000 secured
      - As $30,000 secured, with the rest disallowed
      - As $30,000 secured and $20,000 priority
    answer: As $30,000 secured and $20,000 general unsecured
    explanation: >-
      A claim is secured to the extent of the collateral's value and unsecured for the remainder.
      The shortfall gets no priority merely because it began as part of a secured loan.
    authority: 11 U.S.C. § 506(a)(1)
  - id: bankruptcy-claims-and-plans-first-in-line
    kind: mcq
    prompt: >-
      A Chapter 7 estate cannot pay all of these unsecured claims. Which one has the highest priority?
    options:
      - Last year's federal income tax
      - Wages owed to an employee for last month
      - A customer's deposit for undelivered goods
      - Alimony owed to a former spouse
    answer: Alimony owed to a former spouse
    explanation: >-
      Domestic support obligations rank first among priority claims, subject only to certain expenses
      of the trustee. Taxes have priority too, but they rank below wages and consumer deposits.
    authority: 11 U.S.C. § 507(a)
  - id: bankruptcy-claims-and-plans-cents-on-dollar
    kind: mcq
    prompt: >-
      After secured and priority claims are paid, a trustee has $20,000 left. Timely general unsecured
      claims total $200,000. What does a creditor with a $15,000 claim, which was the first to
      file, receive?
    options:
      - $15,000
      - $1,500
      - $7,500
      - $2,000
    answer: $1,500
    explanation: >-
      Claims in the same class share pro rata, here at ten cents on the dollar. Filing first gives
      no advantage over other timely claims.
    authority: 11 U.S.C. § 726(b)
  - id: bankruptcy-claims-and-plans-repaying-mother
    kind: mcq
    prompt: >-
      Eight months before filing under Chapter 7, an insolvent debtor repaid an old, unsecured
      $15,000 loan from his mother. Other creditors will get little. May the trustee recover the
      payment?
    options:
      - Yes, because the reach-back period for a relative is one year
      - Yes, because a loan from a relative is treated as a gift
      - No, because it was made over 90 days before filing
      - No, because the debt was a real one
    answer: Yes, because the reach-back period for a relative is one year
    explanation: >-
      The preference period extends to one year when the creditor is an insider, such as a parent.
      The 90-day limit protects only creditors who are not insiders.
    authority: 11 U.S.C. §§ 101(31), 547(b)(4)
  - id: bankruptcy-claims-and-plans-cash-on-delivery
    kind: mcq
    prompt: >-
      A month before filing, an insolvent business pays a supplier $20,000 in cash on delivery
      for new inventory of that value. Why can the trustee not recover the payment as a preference?
    options:
      - The business did not intend to favor anyone
      - It was an exchange for new value
      - The supplier did not know of the insolvency
      - It was made outside the preference period
    answer: It was an exchange for new value
    explanation: >-
      A simultaneous exchange does not pay an old debt or shrink the estate. The parties' knowledge
      and intent are not elements of a preference.
    authority: 11 U.S.C. § 547(b)(2), (c)(1)
  - id: bankruptcy-claims-and-plans-bargain-boat
    kind: mcq
    prompt: >-
      Eighteen months before filing, an insolvent debtor sold a $40,000 boat to a neighbor for
      $4,000. No one intended to cheat creditors. May the trustee avoid the sale?
    options:
      - No, because it was over a year before filing
      - No, because actual intent to defraud is required
      - Yes, because the debtor did not get reasonably equivalent value
      - Yes, because it was a preference to the neighbor
    answer: Yes, because the debtor did not get reasonably equivalent value
    explanation: >-
      A transfer within two years before filing is avoidable if an insolvent debtor received less
      than reasonably equivalent value, whatever the intent. It was not a preference, because
      the neighbor was not a creditor.
    authority: 11 U.S.C. § 548(a)(1)(B)
  - id: bankruptcy-claims-and-plans-saving-the-house
    kind: mcq
    prompt: >-
      A client with a steady salary is $9,000 behind on her home mortgage and wants to keep the
      house. What can a Chapter 13 plan do over the lender's objection?
    options:
      - Lower the interest rate for the rest of the loan
      - Cut the loan's principal to the current value of the house
      - Cancel the arrears and remove the lien
      - Spread the arrears over time while she resumes regular payments
    answer: Spread the arrears over time while she resumes regular payments
    explanation: >-
      A plan may cure a default over a reasonable time while maintaining current payments. It
      generally may not modify a loan that is secured only by the debtor's principal residence.
    authority: 11 U.S.C. § 1322(b)(2), (5)
  - id: bankruptcy-claims-and-plans-plan-length
    kind: mcq
    prompt: >-
      A Chapter 13 debtor's income is above the state median, and her plan will not pay unsecured
      claims in full. If the trustee objects, how long must the plan last?
    options:
      - Three years
      - Five years
      - Seven years
      - Four years
    answer: Five years
    explanation: >-
      The commitment period is five years for a debtor at or above the median, and no plan may
      be longer. Three years is the period for a debtor below the median.
    authority: 11 U.S.C. §§ 1322(d), 1325(b)(4)
  - id: bankruptcy-claims-and-plans-first-payment
    kind: mcq
    prompt: >-
      A debtor files a Chapter 13 petition and plan on the same day. The confirmation hearing
      is ten weeks away. Unless the court orders otherwise, when must plan payments begin?
    options:
      - Within 30 days after confirmation
      - When the trustee sends a written demand
      - Within 30 days after filing
      - When the time for filing claims has expired
    answer: Within 30 days after filing
    explanation: >-
      Payments must start within 30 days after the plan is filed or the order for relief, whichever
      is earlier. The debtor does not wait for confirmation; the trustee holds the money until
      then.
    authority: 11 U.S.C. § 1326(a)
  - id: bankruptcy-claims-and-plans-less-than-liquidation
    kind: mcq
    prompt: >-
      A debtor's unsecured creditors would receive $18,000 in a Chapter 7 liquidation. His Chapter
      13 plan offers them $6,000, which is all that he can afford. Which confirmation requirement
      does the plan fail?
    options:
      - The best interests of creditors test
      - The feasibility requirement
      - The absolute priority rule
      - The projected disposable income test
    answer: The best interests of creditors test
    explanation: >-
      Unsecured creditors must receive at least the value that they would get in Chapter 7. Committing
      all of one's disposable income is a separate requirement and does not replace that one.
    authority: 11 U.S.C. § 1325(a)(4)
  - id: bankruptcy-claims-and-plans-lost-job
    kind: mcq
    prompt: >-
      Two years into a Chapter 13 plan, a debtor loses her job and can no longer pay. She is eligible
      for Chapter 7. What does she need in order to convert the case?
    options:
      - A court finding of undue hardship
      - The consent of the Chapter 13 trustee
      - The consent of most of her unsecured creditors
      - Nothing but her own notice of conversion
    answer: Nothing but her own notice of conversion
    explanation: >-
      An eligible Chapter 13 debtor may convert to Chapter 7 at any time, and the right cannot
      be waived. A showing of hardship is needed only for an early discharge within Chapter 13.
    authority: 11 U.S.C. § 1307(a)
  - id: bankruptcy-claims-and-plans-class-vote
    kind: mcq
    prompt: >-
      In a Chapter 11 class, 10 creditors holding $900,000 in claims cast ballots. Six of them,
      holding $500,000, vote for the plan. Has the class accepted it?
    options:
      - Yes, because more than half of the creditors agreed
      - No, because fewer than two-thirds of the creditors agreed
      - No, because they hold less than two-thirds of the amount
      - Yes, because they hold more than half of the amount
    answer: No, because they hold less than two-thirds of the amount
    explanation: >-
      Acceptance requires more than half in number and at least two-thirds in amount of the claims
      that vote. Six of ten meets the first test, but the second would take $600,000.
    authority: 11 U.S.C. § 1126(c)
  - id: bankruptcy-claims-and-plans-who-proposes
    kind: mcq
    prompt: >-
      In an ordinary Chapter 11 case with no trustee, who may file a plan during the first 120
      days after the order for relief?
    options:
      - Only the creditors' committee
      - Only the debtor
      - Any creditor with an allowed claim
      - The debtor or the United States trustee
    answer: Only the debtor
    explanation: >-
      The debtor has an exclusive period, which the court may shorten or extend for cause. The
      committee and other parties in interest may file plans after it ends.
    authority: 11 U.S.C. § 1121(b), (c)
  - id: bankruptcy-claims-and-plans-valuable-lease
    kind: mcq
    prompt: >-
      A retailer in Chapter 11 is two months behind on rent for a profitable store and wants to
      keep the lease. What must it do?
    options:
      - Pay future rent and treat the arrears as a general claim
      - Get the landlord's written consent to a new lease
      - Reject the lease and then bid for it at auction
      - Get court approval, cure the default and assure future performance
    answer: Get court approval, cure the default and assure future performance
    explanation: >-
      A debtor may assume an unexpired lease with the court's approval if it cures defaults and
      gives adequate assurance of future performance. Arrears become a general unsecured claim
      when a lease is rejected, not when it is assumed.
    authority: 11 U.S.C. § 365(a), (b)(1)
  - id: bankruptcy-claims-and-plans-looting-managers
    kind: mcq
    prompt: >-
      Creditors prove that the managers of a Chapter 11 debtor are diverting its funds. The business
      is viable, and the creditors want it to keep operating under new control. What should they
      request?
    options:
      - An extension of the exclusive period
      - Conversion of the case to Chapter 7
      - The appointment of a trustee
      - Dismissal of the bankruptcy case
    answer: The appointment of a trustee
    explanation: >-
      The court must appoint a Chapter 11 trustee for cause, such as fraud or gross mismanagement.
      Conversion would also displace the managers but would lead to liquidation.
    authority: 11 U.S.C. § 1104(a)(1)
