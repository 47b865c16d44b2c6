id: contracts-performance-and-breach
areaId: contracts
title: Performance, breach and discharge
order: 5
isPremium: true
keyRules:
  - >-
    An express condition must be fully met, or excused, before the duty that depends on it comes
    due.
  - >-
    A party who substantially performs may recover the price less damages, while an uncured material
    breach excuses the other side.
  - >-
    A clear refusal to perform a future duty lets the other party treat the contract as breached
    at once.
  - >-
    Parties may discharge their duties by agreement, as through mutual rescission, novation or
    accord and satisfaction.
  - >-
    An unexpected event excuses a party only if it upsets a basic assumption of the deal and that
    party did not bear the risk.
items:
  - id: contracts-performance-and-breach-condition-precedent
    kind: term
    prompt: Condition precedent
    answer: An uncertain event that must occur before a duty to perform arises.
    explanation: Words such as "only if" and "provided that" usually signal one.
    authority: Restatement (Second) of Contracts § 224
  - id: contracts-performance-and-breach-condition-subsequent
    kind: term
    prompt: Condition subsequent
    answer: An event that the parties agree will end a duty that has already arisen.
    explanation: An insurer's duty to pay that ends if no suit is filed within a year is an example.
    authority: Restatement (Second) of Contracts § 230
  - id: contracts-performance-and-breach-concurrent
    kind: term
    prompt: Concurrent conditions
    answer: Performances due at the same time, each owed only if the other is offered.
    explanation: The exchange of a deed for the price at a closing is the usual example.
    authority: Restatement (Second) of Contracts § 238
  - id: contracts-performance-and-breach-substantial-performance
    kind: term
    prompt: Substantial performance
    answer: Work that delivers the essential benefit of the bargain despite minor deviations.
    explanation: The doctrine is used most often in construction disputes.
    authority: Jacob & Youngs, Inc. v. Kent, 230 N.Y. 239 (1921)
  - id: contracts-performance-and-breach-material-breach
    kind: term
    prompt: Material breach
    answer: >-
      A failure in a performance already due that is serious enough to excuse the other party.
    explanation: A minor failure supports damages but does not let the other party stop performing.
    authority: Restatement (Second) of Contracts §§ 237, 241
  - id: contracts-performance-and-breach-anticipatory-repudiation
    kind: term
    prompt: Anticipatory repudiation
    answer: A party's clear indication, before its duty is due, that it will not perform.
    explanation: It may consist of words or of a voluntary act that makes performance impossible.
    authority: Restatement (Second) of Contracts § 250
  - id: contracts-performance-and-breach-accord
    kind: term
    prompt: Accord and satisfaction
    answer: >-
      Discharge of a duty by agreeing to accept, and then receiving, a different performance.
    explanation: The first word names the agreement, and the last names its performance.
    authority: Restatement (Second) of Contracts § 281
  - id: contracts-performance-and-breach-novation
    kind: term
    prompt: Novation
    answer: An agreement that substitutes a new party and releases an original one.
    explanation: It requires the consent of the party to whom the duty is owed.
    authority: Restatement (Second) of Contracts § 280
  - id: contracts-performance-and-breach-frustration
    kind: term
    prompt: Frustration of purpose
    answer: >-
      An excuse that applies when performance remains possible but an unexpected event destroys
      its point.
    explanation: Both parties must have understood that reason as the basis of the deal.
    authority: Restatement (Second) of Contracts § 265
  - id: contracts-performance-and-breach-force-majeure
    kind: term
    prompt: Force majeure clause
    answer: >-
      A provision that excuses performance during listed events beyond the parties' control.
    explanation: Typical lists include war, natural disasters and government orders.
    authority: Standard drafting practice
  - id: contracts-performance-and-breach-good-faith
    kind: tf
    prompt: >-
      Under the Restatement, a duty of good faith and fair dealing applies to a contract's performance
      only if the parties write it in.
    answer: false
    explanation: >-
      The law implies that duty in every contract. It bars a party from acting to deprive the
      other of the benefit of the bargain.
    authority: Restatement (Second) of Contracts § 205
  - id: contracts-performance-and-breach-no-fault
    kind: tf
    prompt: >-
      A party can be liable for breach of contract without having been careless or having meant
      to break the promise.
    answer: true
    explanation: >-
      Contract liability does not depend on fault. Any unexcused failure to perform a duty when
      it is due is a breach.
    authority: Restatement (Second) of Contracts § 235(2)
  - id: contracts-performance-and-breach-debtor-dies
    kind: tf
    prompt: A borrower's death discharges the contractual duty to repay a loan.
    answer: false
    explanation: >-
      The debt survives as a claim against the borrower's estate. Death discharges a duty only
      when that particular person was necessary to its performance.
    authority: Restatement (Second) of Contracts § 262
  - id: contracts-performance-and-breach-walking-away
    kind: tf
    prompt: >-
      When neither party has finished performing, their agreement to call off the contract needs
      no additional payment to be binding.
    answer: true
    explanation: >-
      Each party's surrender of its remaining rights is consideration for the other's. This is
      discharge by mutual rescission.
    authority: Restatement (Second) of Contracts § 283
  - id: contracts-performance-and-breach-limitations-start
    kind: tf
    prompt: >-
      In most states, the limitations period on a claim for breach of contract starts on the day
      that the contract is signed.
    answer: false
    explanation: >-
      The claim ordinarily accrues when the breach occurs. Until then there is nothing to sue
      on, however long ago the contract was made.
    authority: Common law, majority rule
  - id: contracts-performance-and-breach-loan-denied
    kind: mcq
    prompt: >-
      A buyer's duty to purchase a business is "conditioned on obtaining a $300,000 loan by May
      1." Despite diligent efforts, the buyer can borrow only $280,000 by then and declines to
      close. What is the result?
    options:
      - The buyer is in breach for not getting the loan
      - The buyer must close, having nearly met the condition
      - The buyer is discharged and is not liable for any breach
      - The buyer must close at a reduced price
    answer: The buyer is discharged and is not liable for any breach
    explanation: >-
      An express condition must occur in full, and its failure is not a breach unless a party
      promised that it would occur. Coming close is enough only for ordinary promises under the
      substantial performance doctrine.
    authority: Restatement (Second) of Contracts § 225
  - id: contracts-performance-and-breach-never-applied
    kind: mcq
    prompt: >-
      A buyer's duty to purchase a shop is conditioned on getting a liquor license. Having changed
      her mind, she never applies for one and then cites the lack of a license. What is the result?
    options:
      - The condition is excused
      - The buyer is discharged by the failed condition
      - The contract is void for illegality
      - The seller must apply for the license
    answer: The condition is excused
    explanation: >-
      A party who wrongfully prevents a condition from occurring cannot rely on its failure. The
      buyer had an implied duty to make a good-faith effort to get the license.
    authority: Restatement (Second) of Contracts § 245
  - id: contracts-performance-and-breach-missing-trim
    kind: mcq
    prompt: >-
      A builder completes a $300,000 house but accidentally omits a closet shelf and some trim,
      which will cost $2,000 to install. The owner, who has paid nothing, refuses to pay. What
      may the builder recover on the contract?
    options:
      - $300,000
      - $150,000
      - $298,000
      - Nothing
    answer: $298,000
    explanation: >-
      The builder substantially performed and so earns the price, less the owner's damages of
      $2,000. Only a material breach would defeat recovery on the contract.
    authority: Restatement (Second) of Contracts §§ 237, 241
  - id: contracts-performance-and-breach-early-refusal
    kind: mcq
    prompt: >-
      In March, a caterer tells a client, "I will not cater your June event under any circumstances."
      Neither has performed. What may the client do?
    options:
      - Hire another caterer but sue only after the June date
      - Nothing until the June date
      - Hire another caterer and sue right away
      - Sue only after giving 30 days to reconsider
    answer: Hire another caterer and sue right away
    explanation: >-
      A definite repudiation gives an immediate claim for total breach and discharges the other
      party's duties. The client may wait a reasonable time but is not required to wait for the
      performance date.
    authority: Restatement (Second) of Contracts § 253
  - id: contracts-performance-and-breach-expressing-doubt
    kind: mcq
    prompt: >-
      A month before work is due, a contractor tells an owner, "I am short of staff and not sure
      that I can start on time." What is the legal effect of the statement?
    options:
      - It extends the starting date unless the owner objects
      - It is a present, material breach
      - It is too uncertain to amount to a repudiation of the contract
      - It is a repudiation that discharges the owner
    answer: It is too uncertain to amount to a repudiation of the contract
    explanation: >-
      A repudiation must be a definite statement that the party will not or cannot perform. An
      expression of doubt may justify asking for assurance, but an owner who cancels on it risks
      being the one in breach.
    authority: Restatement (Second) of Contracts §§ 250, 251
  - id: contracts-performance-and-breach-taking-it-back
    kind: mcq
    prompt: >-
      A tutor repudiates a contract on Monday. On Wednesday, before the student has replied or
      made other plans, the tutor says that he will perform after all. The lessons are not yet
      due. What is the status of the contract?
    options:
      - It revives only if the student consents
      - It remains in force
      - It ended on Monday
      - It revives only with new consideration
    answer: It remains in force
    explanation: >-
      A repudiation may be retracted until the other party materially relies on it or says that
      it is final. The student did neither, so no consent is needed.
    authority: Restatement (Second) of Contracts § 256
  - id: contracts-performance-and-breach-hall-burns
    kind: mcq
    prompt: >-
      An owner agrees to rent out a particular hall for a concert. Before the date, the hall burns
      down through no one's fault. The contract does not address the risk. The promoter sues for
      its losses. What is the owner's best defense?
    options:
      - Waiver
      - Mutual mistake
      - Anticipatory repudiation
      - Impossibility
    answer: Impossibility
    explanation: >-
      Destruction of a thing that is necessary for performance discharges the duty. Mutual mistake
      would apply only if the hall had already burned when the parties agreed.
    authority: Restatement (Second) of Contracts § 263
  - id: contracts-performance-and-breach-costs-rise
    kind: mcq
    prompt: >-
      A painter agrees to a fixed price. Wages and materials then rise 15 percent, turning the
      expected profit into a loss. Is the painter excused?
    options:
      - No, because a fixed price allocates ordinary cost changes to the painter
      - Yes, because the purpose of earning a profit is frustrated
      - No, because only literal impossibility can excuse a party
      - Yes, because performance has become commercially impracticable
    answer: No, because a fixed price allocates ordinary cost changes to the painter
    explanation: >-
      Ordinary cost increases are the very risk that a fixed price assigns. Impracticability can
      excuse performance that is still possible, but it takes an extreme and unexpected burden.
    authority: Restatement (Second) of Contracts § 261
  - id: contracts-performance-and-breach-parade-canceled
    kind: mcq
    prompt: >-
      A fan pays a premium to rent a balcony for one day, and both parties know that the only
      reason is to watch a parade. The city unexpectedly cancels the parade. The balcony is still
      available. What is the fan's best defense to paying the balance?
    options:
      - Impossibility of performance
      - Unconscionability
      - Material breach
      - Frustration of purpose
    answer: Frustration of purpose
    explanation: >-
      The cancellation destroyed the principal purpose on which both parties based the deal. Performance
      is not impossible, since the fan can still pay and use the balcony.
    authority: Restatement (Second) of Contracts § 265
  - id: contracts-performance-and-breach-full-payment-check
    kind: mcq
    prompt: >-
      A homeowner honestly disputes a decorator's $3,000 bill and sends a $2,200 check conspicuously
      marked "payment in full." The decorator reads the note, crosses it out, cashes the check
      and keeps the money. What may the decorator still collect?
    options:
      - $400, because the disputed amount is divided
      - $800, because part payment cannot discharge a disputed debt
      - $800, because she crossed out the notation first
      - Nothing, because cashing the check settled the claim
    answer: Nothing, because cashing the check settled the claim
    explanation: >-
      Cashing a check offered in good faith as full payment of a disputed claim is an accord and
      satisfaction. Striking the notation does not help; the creditor must refuse the check to
      keep the claim.
    authority: UCC § 3-311
  - id: contracts-performance-and-breach-portrait
    kind: mcq
    prompt: >-
      A client commissions a family portrait and will pay "only if personally satisfied." The
      client honestly dislikes the result, although critics praise it. Must the client pay?
    options:
      - Yes, because a reasonable person would be satisfied
      - No, because honest dissatisfaction is enough in matters of taste
      - No, because the promise was illusory from the start
      - Yes, because the artist substantially performed
    answer: No, because honest dissatisfaction is enough in matters of taste
    explanation: >-
      When a satisfaction clause involves personal taste, the test is the party's honest judgment.
      The reasonable person test is preferred for matters such as mechanical fitness or commercial
      quality.
    authority: Restatement (Second) of Contracts § 228
  - id: contracts-performance-and-breach-missed-progress-payment
    kind: mcq
    prompt: >-
      Midway through a building project, the owner refuses without excuse to make a large progress
      payment that is due. The builder is not in breach. What may the builder do?
    options:
      - Suspend work until the payment is made
      - Tear out the work that is unpaid
      - Switch to cheaper materials to cover the loss
      - Only finish the job and then sue for the price
    answer: Suspend work until the payment is made
    explanation: >-
      An uncured material failure to perform suspends the other party's remaining duties. The
      builder would have to keep working, and claim damages, only if the breach were minor.
    authority: Restatement (Second) of Contracts § 237
  - id: contracts-performance-and-breach-habitual-lateness
    kind: mcq
    prompt: >-
      For a year, a lender accepts installments a week late without objection. It now wants to
      declare a default for the next late payment. In most states, what should it do first?
    options:
      - Refund the late payments that it accepted
      - Give reasonable notice that it will require timely payment
      - Obtain a court order restoring the due date
      - Obtain the borrower's consent to a new contract on the same terms
    answer: Give reasonable notice that it will require timely payment
    explanation: >-
      Repeatedly accepting late payments can waive strict compliance. The lender may reinstate
      the requirement for future payments by giving reasonable notice, and it does not need the
      borrower's consent.
    authority: Restatement (Second) of Contracts § 84
  - id: contracts-performance-and-breach-paid-per-building
    kind: mcq
    prompt: >-
      A contractor agrees to paint four identical sheds at $1,000 each, payable as each is finished.
      He paints three and quits without excuse. If the contract is divisible, what may he recover?
    options:
      - Only the cost of his materials
      - $3,000, less the owner's damages
      - $4,000, less his own saved labor and material costs
      - Nothing, because of his breach
    answer: $3,000, less the owner's damages
    explanation: >-
      Under a divisible contract, a party earns the agreed price for each completed part. His
      breach on the last shed gives the owner a damages claim but does not forfeit what he has
      earned.
    authority: Restatement (Second) of Contracts § 240
  - id: contracts-performance-and-breach-who-goes-first
    kind: mcq
    prompt: >-
      A mechanic agrees to rebuild an engine for $2,500, a job that takes a week. Nothing in the
      contract or trade custom says when payment is due. When must the customer pay?
    options:
      - In daily shares as the work proceeds
      - When the work is done
      - Before the work begins
      - Thirty days after an invoice
    answer: When the work is done
    explanation: >-
      When only one party's performance takes time, that performance is due first unless the parties
      agree otherwise. A right to advance or progress payments must be bargained for.
    authority: Restatement (Second) of Contracts § 234(2)
  - id: contracts-performance-and-breach-new-ordinance
    kind: mcq
    prompt: >-
      A company agrees to stage a fireworks show. Before the date, the city unexpectedly bans
      all fireworks. The contract does not address the risk. What is the effect on the company's
      duty?
    options:
      - It is discharged by the change in the law
      - It continues, because the contract was lawful when made
      - It becomes a duty to pay the customer's lost profits
      - It was void from the day of signing
    answer: It is discharged by the change in the law
    explanation: >-
      A new law or government order that forbids performance discharges the duty. The contract
      was not void from the start, because it was lawful when the parties made it.
    authority: Restatement (Second) of Contracts § 264
