id: contracts-defenses
areaId: contracts
title: Capacity, consent and legality
order: 3
isPremium: true
keyRules:
  - >-
    A minor may disaffirm most contracts until a reasonable time after reaching majority but must
    pay the reasonable value of necessaries.
  - >-
    Fraud in the inducement, duress by threat and undue influence make a contract voidable by
    the victim.
  - >-
    A shared mistake about a basic fact allows avoidance unless the party seeking relief bore
    the risk of that mistake.
  - >-
    A court will not enforce an illegal bargain and ordinarily leaves equally guilty parties where
    it finds them.
  - >-
    A court may refuse to enforce a term that is oppressive and was imposed without meaningful
    choice.
items:
  - id: contracts-defenses-void
    kind: term
    prompt: Void contract
    answer: A supposed agreement that has no legal effect from the start and cannot be ratified.
    explanation: An agreement to commit a crime is the standard example.
    authority: Common law, majority rule
  - id: contracts-defenses-voidable
    kind: term
    prompt: Voidable contract
    answer: An agreement that a protected party may choose either to cancel or to enforce.
    explanation: It remains binding unless that party elects to avoid it.
    authority: Restatement (Second) of Contracts § 7
  - id: contracts-defenses-disaffirmance
    kind: term
    prompt: Disaffirmance
    answer: A minor's election, by words or conduct, not to be bound by an agreement.
    explanation: No court order or special form is needed.
    authority: Common law, majority rule
  - id: contracts-defenses-necessaries
    kind: term
    prompt: Necessaries
    answer: Basic goods and services, such as food and shelter, for which even a minor must pay.
    explanation: >-
      An item does not qualify if a parent or guardian is already willing and able to supply it.
    authority: Common law, majority rule
  - id: contracts-defenses-duress
    kind: term
    prompt: Duress
    answer: >-
      Force or an improper threat that leaves a person no reasonable alternative but to agree.
    explanation: Hard bargaining alone is not enough; the threat must be wrongful.
    authority: Restatement (Second) of Contracts §§ 174, 175
  - id: contracts-defenses-undue-influence
    kind: term
    prompt: Undue influence
    answer: >-
      Unfair persuasion of a person who is dominated by, or places special trust in, the persuader.
    explanation: It needs no threat and often involves a caregiver, relative or adviser.
    authority: Restatement (Second) of Contracts § 177
  - id: contracts-defenses-mutual-mistake
    kind: term
    prompt: Mutual mistake
    answer: A wrong belief, shared by both parties when they agree, about an existing fact.
    explanation: >-
      It gives relief only if it concerns a basic assumption and materially affects the exchange.
    authority: Restatement (Second) of Contracts § 152
  - id: contracts-defenses-unconscionability
    kind: term
    prompt: Unconscionability
    answer: Unfairness in bargaining and terms so extreme that a court may refuse enforcement.
    explanation: >-
      Courts look at both the procedure that produced the deal and the substance of its terms.
    authority: Restatement (Second) of Contracts § 208; UCC § 2-302
  - id: contracts-defenses-adhesion
    kind: term
    prompt: Adhesion contract
    answer: A standard form that a stronger party presents on a take-it-or-leave-it basis.
    explanation: Insurance policies and phone plans are everyday examples.
    authority: Common law, majority rule
  - id: contracts-defenses-exculpatory
    kind: term
    prompt: Exculpatory clause
    answer: A term that releases a party in advance from liability for harm that it may cause.
    explanation: Courts read such terms narrowly and test them against public policy.
    authority: Restatement (Second) of Contracts § 195
  - id: contracts-defenses-adult-escape
    kind: tf
    prompt: >-
      An adult who contracts with a minor may cancel the contract on discovering the minor's age,
      even if the minor never lied about it.
    answer: false
    explanation: >-
      The power to avoid belongs only to the minor, whom the rule protects. The adult stays bound
      if the minor chooses to enforce the contract.
    authority: Restatement (Second) of Contracts §§ 7, 14
  - id: contracts-defenses-honest-misstatement
    kind: tf
    prompt: >-
      A contract may be rescinded for a material misrepresentation even though the speaker honestly
      believed the statement.
    answer: true
    explanation: >-
      A misrepresentation that is either fraudulent or material makes a contract voidable if the
      other party justifiably relied on it. Fraud requires knowledge of the falsity or reckless
      indifference to it, but rescission does not.
    authority: Restatement (Second) of Contracts § 164
  - id: contracts-defenses-standard-forms
    kind: tf
    prompt: >-
      A consumer form contract is unenforceable if the consumer had no chance to negotiate its
      terms.
    answer: false
    explanation: >-
      Standard forms are generally enforced. The lack of negotiation may show procedural unfairness,
      but a court will also look for terms that are unreasonably harsh.
    authority: Restatement (Second) of Contracts §§ 208, 211
  - id: contracts-defenses-wrong-forecast
    kind: tf
    prompt: >-
      A buyer and seller who both wrongly predicted that the market would rise have not made the
      kind of mistake that allows avoidance.
    answer: true
    explanation: >-
      A mistake must concern facts that exist when the contract is made. A poor prediction is
      an ordinary risk of contracting.
    authority: Restatement (Second) of Contracts § 151
  - id: contracts-defenses-who-decides
    kind: tf
    prompt: Whether a contract term is unconscionable is a question for the jury.
    answer: false
    explanation: >-
      The judge decides unconscionability as a matter of law. The parties may present evidence
      of the commercial setting to help the judge decide.
    authority: UCC § 2-302; Restatement (Second) of Contracts § 208
  - id: contracts-defenses-dented-scooter
    kind: mcq
    prompt: >-
      A 16-year-old pays cash for a scooter to ride for fun, dents it by accident and then disaffirms.
      Under the traditional majority rule, what must she do to get her money back?
    options:
      - Return the scooter in its present condition
      - Pay a fair rental for the time that she used it
      - Pay for the repairs and then return the scooter
      - Wait until she reaches the age of majority to return it
    answer: Return the scooter in its present condition
    explanation: >-
      Under the traditional rule a minor need only give back what remains of the goods. Some states
      deduct for use or damage, but that is the minority approach.
    authority: Common law, majority rule
  - id: contracts-defenses-payments-after-birthday
    kind: mcq
    prompt: >-
      A 17-year-old buys a sound system on credit. After turning 18, he keeps using it and makes
      payments for ten months, then tries to cancel because he was a minor when he signed. What
      is the result?
    options:
      - He is bound, because he ratified the contract as an adult
      - He may cancel, because the contract was void
      - He may cancel, because he never ratified in writing
      - He is bound, because credit sales cannot be disaffirmed
    answer: He is bound, because he ratified the contract as an adult
    explanation: >-
      Continuing to use the goods and pay for them after reaching majority ratifies the contract.
      In most states ratification may be shown by conduct and needs no writing.
    authority: Common law, majority rule
  - id: contracts-defenses-under-guardianship
    kind: mcq
    prompt: >-
      A court has declared a man incompetent and appointed a guardian of his property. Without
      the guardian's knowledge, he signs a contract to buy a boat. In most states, what is the
      status of the contract?
    options:
      - Void
      - Valid if the seller did not know
      - Valid if the price was fair
      - Voidable by either party
    answer: Void
    explanation: >-
      A person whose property is under guardianship by court order has no capacity to contract.
      The court's order is treated as public notice, so the seller's ignorance does not save the
      deal.
    authority: Restatement (Second) of Contracts § 13
  - id: contracts-defenses-after-drinks
    kind: mcq
    prompt: >-
      A woman who had been drinking agreed to sell her watch and now wants to avoid the deal.
      What must she show under the Restatement?
    options:
      - She would not have agreed to the sale if she had been sober
      - Her blood alcohol was above the legal limit for driving
      - The buyer had reason to know she could not understand the deal
      - The buyer supplied the drinks and the price was below market value
    answer: The buyer had reason to know she could not understand the deal
    explanation: >-
      Intoxication makes a contract voidable when the other party has reason to know that the
      person cannot understand the transaction or act reasonably in it. Showing only that alcohol
      affected her judgment is not enough.
    authority: Restatement (Second) of Contracts § 16
  - id: contracts-defenses-threat-before-signing
    kind: mcq
    prompt: >-
      A debtor signs a repayment agreement after the creditor makes a threat. Which threat is
      least likely to support a defense of duress?
    options:
      - To reveal an embarrassing secret to the debtor's family
      - To damage the debtor's car
      - To sue on a claim that it believes is valid
      - To have the debtor prosecuted for theft
    answer: To sue on a claim that it believes is valid
    explanation: >-
      A good-faith threat to bring a civil suit is not improper. A threat of criminal prosecution
      made to obtain an agreement is improper even if the debtor is guilty.
    authority: Restatement (Second) of Contracts § 176
  - id: contracts-defenses-switched-paper
    kind: mcq
    prompt: >-
      A salesperson tells a blind customer that a paper is a delivery receipt, and the customer,
      with no way to check, signs it. It is really a loan guaranty. What is the effect?
    options:
      - It is voidable for mutual mistake
      - It is valid under the duty to read
      - It is void for fraud in the execution
      - It is voidable for fraud in the inducement
    answer: It is void for fraud in the execution
    explanation: >-
      Deception about the very nature of a document prevents assent, so no contract forms. Fraud
      in the inducement is different: the victim knows what is being signed but is misled about
      the reasons for signing.
    authority: Restatement (Second) of Contracts § 163
  - id: contracts-defenses-painted-over
    kind: mcq
    prompt: >-
      A seller paints over extensive water damage so that a buyer will not find it, and says nothing
      on the subject. The buyer inspects, sees nothing and signs. May the buyer avoid the contract?
    options:
      - Yes, because concealing a fact is treated as misstating it
      - No, because the seller made no false statement
      - Yes, because the parties shared a mistake of fact
      - No, because the buyer chose to inspect
    answer: Yes, because concealing a fact is treated as misstating it
    explanation: >-
      An act meant to keep another from learning a fact is equivalent to asserting that the fact
      does not exist. No spoken or written lie is needed.
    authority: Restatement (Second) of Contracts § 160
  - id: contracts-defenses-sole-supplier
    kind: mcq
    prompt: >-
      A supplier threatens in bad faith to stop contracted deliveries unless a manufacturer agrees
      to pay double. No other source exists, and a stoppage would ruin the manufacturer, so it
      agrees. What is its best defense?
    options:
      - Fraud in the inducement
      - Unilateral mistake
      - Economic duress
      - Undue influence
    answer: Economic duress
    explanation: >-
      A bad-faith threat to breach is duress when it leaves the victim no reasonable alternative.
      Undue influence involves abuse of trust or dominance and not a threat between businesses
      at arm's length.
    authority: Restatement (Second) of Contracts §§ 175, 176
  - id: contracts-defenses-caregiver-sale
    kind: mcq
    prompt: >-
      A frail but competent widower depends on his niece for all his care and advice. After weeks
      of her urging, with no threats or lies, he agrees to sell her his house for a third of its
      value. What is his best ground for avoiding the sale?
    options:
      - Undue influence
      - Duress by threat
      - Lack of consideration
      - Incapacity
    answer: Undue influence
    explanation: >-
      A dependent relationship, persistent persuasion and a lopsided result point to undue influence.
      Duress would need an improper threat, and the niece made none.
    authority: Restatement (Second) of Contracts § 177
  - id: contracts-defenses-bid-error
    kind: mcq
    prompt: >-
      A contractor's addition error produces a bid of $210,000. The four other bids are all near
      $400,000. The owner notices the gap and hurries to accept. May the contractor avoid the
      contract?
    options:
      - No, because the contractor was careless with the figures
      - Yes, because the owner had reason to know of the error
      - No, because only one party made the mistake
      - Yes, because a bidder may withdraw until the work begins
    answer: Yes, because the owner had reason to know of the error
    explanation: >-
      One party's material mistake allows avoidance when the other party had reason to know of
      it. Ordinary carelessness in arithmetic does not bar that relief.
    authority: Restatement (Second) of Contracts §§ 153, 157
  - id: contracts-defenses-unidentified-stone
    kind: mcq
    prompt: >-
      A seller and a buyer both say that they have no idea what kind of stone the seller has found,
      and they agree on $20. It proves to be a valuable gem. May the seller avoid the sale for
      mistake?
    options:
      - Yes, because both were wrong about a basic fact
      - No, because the seller assumed the risk
      - No, because mistake is a defense only for buyers
      - Yes, because the price was grossly inadequate
    answer: No, because the seller assumed the risk
    explanation: >-
      A party who contracts while aware of having only limited knowledge bears the risk of the
      unknown. The parties did not share a wrong belief about the stone; they knew that they did
      not know.
    authority: Restatement (Second) of Contracts § 154(b)
  - id: contracts-defenses-missing-license
    kind: mcq
    prompt: >-
      An unlicensed person performs electrical work in a state that licenses electricians to protect
      public safety. The customer refuses to pay. Why will a suit on the contract most likely
      fail?
    options:
      - The licensing law is regulatory in purpose
      - The work was not consideration
      - A person without a license lacks mental capacity
      - The licensing law exists to raise revenue
    answer: The licensing law is regulatory in purpose
    explanation: >-
      A contract made without a license required for the public's protection is generally unenforceable
      by the unlicensed party. If the license were only a way to raise revenue, the contract would
      be enforced.
    authority: Restatement (Second) of Contracts § 181
  - id: contracts-defenses-unpaid-bribe
    kind: mcq
    prompt: >-
      A developer pays a consultant $10,000 to bribe an inspector, and both know that this is
      a crime. The consultant pays the bribe, but the permit is denied. The developer sues for
      a refund. What will the court most likely do?
    options:
      - Divide the $10,000 between the parties
      - Award damages for the loss of the permit
      - Order a full refund to prevent unjust enrichment
      - Leave both parties as it finds them
    answer: Leave both parties as it finds them
    explanation: >-
      Courts give no remedy to a party who is equally at fault in an illegal bargain, a rule known
      as in pari delicto. That bars restitution as well as damages.
    authority: Restatement (Second) of Contracts §§ 197, 198
  - id: contracts-defenses-bakery-sale
    kind: mcq
    prompt: >-
      The seller of a neighborhood bakery promises the buyer not to compete. In most states, which
      restriction is most likely to be enforced as written?
    options:
      - No bakery within three miles for life
      - No retail business in the state for ten years
      - No bakery anywhere in the country for two years
      - No bakery within three miles for two years
    answer: No bakery within three miles for two years
    explanation: >-
      A covenant not to compete must be no broader in activity, area and time than the buyer's
      legitimate interest requires. A nationwide ban goes far beyond protecting the goodwill of
      a neighborhood shop.
    authority: Restatement (Second) of Contracts § 188
  - id: contracts-defenses-gym-waiver
    kind: mcq
    prompt: >-
      A gym's membership form clearly releases the gym from "all liability for any injury." In
      most states, against which claim is the release most likely to be effective?
    options:
      - A claim of ordinary negligence
      - A claim of reckless misconduct by the manager
      - A claim of battery by a trainer
      - A claim of fraud in selling the membership
    answer: A claim of ordinary negligence
    explanation: >-
      A clear release can cover ordinary negligence in a recreational setting in most states.
      Public policy forbids an advance release of liability for intentional or reckless harm,
      however broad the wording.
    authority: Restatement (Second) of Contracts § 195
  - id: contracts-defenses-excessive-interest
    kind: mcq
    prompt: >-
      A private lender charges a borrower interest above the maximum rate that state law allows.
      What defense does this give the borrower?
    options:
      - Estoppel
      - Usury
      - Laches
      - Champerty
    answer: Usury
    explanation: >-
      Usury is charging interest above the legal ceiling, and the penalty varies by state from
      loss of the excess to loss of the whole loan. Champerty concerns financing another's lawsuit
      for a share of the recovery.
    authority: State usury statutes
