id: contracts-remedies
areaId: contracts
title: Remedies for breach
order: 6
isPremium: true
keyRules:
  - >-
    Contract damages aim to put the injured party where full performance would have, and no further.
  - >-
    A loss is recoverable only if it was foreseeable when the contract was made and is proved
    with reasonable certainty.
  - An injured party cannot recover for loss that reasonable efforts would have avoided.
  - >-
    An agreed damages clause is enforced if it is a reasonable measure of a loss that is hard
    to prove, but not if it is a penalty.
  - >-
    A court orders performance only when money is inadequate, and it will not order anyone to
    perform personal services.
items:
  - id: contracts-remedies-expectation
    kind: term
    prompt: Expectation damages
    answer: >-
      Money that puts the injured party in the position that full performance would have produced.
    explanation: This standard measure is often called the benefit of the bargain.
    authority: Restatement (Second) of Contracts § 347
  - id: contracts-remedies-reliance
    kind: term
    prompt: Reliance damages
    answer: >-
      Money that repays what a party spent preparing or performing, as if no deal had been made.
    explanation: The measure looks backward to the party's position before the contract.
    authority: Restatement (Second) of Contracts § 349
  - id: contracts-remedies-consequential
    kind: term
    prompt: Consequential damages
    answer: >-
      Indirect losses, such as lost business, that flow from the injured party's particular circumstances.
    explanation: Commercial contracts often exclude them by an express clause.
    authority: Restatement (Second) of Contracts § 351
  - id: contracts-remedies-incidental
    kind: term
    prompt: Incidental damages
    answer: >-
      Reasonable costs of dealing with a breach, such as storage or arranging a substitute.
    explanation: They are recoverable even if the effort to find a substitute fails.
    authority: Restatement (Second) of Contracts § 347; UCC § 2-715(1)
  - id: contracts-remedies-liquidated
    kind: term
    prompt: Liquidated damages
    answer: >-
      An enforceable sum that the parties fix in advance as a fair estimate of the loss from a
      breach.
    explanation: A daily charge for late completion of a building is a common example.
    authority: Restatement (Second) of Contracts § 356
  - id: contracts-remedies-mitigation
    kind: term
    prompt: Mitigation of damages
    answer: >-
      The injured party's reasonable effort to keep the loss from a breach as small as possible.
    explanation: It is also called the doctrine of avoidable consequences.
    authority: Restatement (Second) of Contracts § 350
  - id: contracts-remedies-rescission
    kind: term
    prompt: Rescission
    answer: The undoing of a contract, with the parties returned to their original positions.
    explanation: A party who seeks it must ordinarily give back what it received.
    authority: Common law, majority rule
  - id: contracts-remedies-reformation
    kind: term
    prompt: Reformation
    answer: >-
      A court's correction of a document so that it states what the parties actually agreed.
    explanation: It keeps the deal in force and usually requires clear and convincing evidence.
    authority: Restatement (Second) of Contracts § 155
  - id: contracts-remedies-quantum-meruit
    kind: term
    prompt: Quantum meruit
    answer: Recovery of the reasonable value of services, apart from any agreed price.
    explanation: The Latin phrase means "as much as he deserved."
    authority: Common law, majority rule
  - id: contracts-remedies-election
    kind: term
    prompt: Election of remedies
    answer: The doctrine that a plaintiff must choose between inconsistent forms of relief.
    explanation: It prevents double recovery, although alternatives may usually be pleaded together.
    authority: Restatement (Second) of Contracts § 378
  - id: contracts-remedies-deliberate-breach
    kind: tf
    prompt: >-
      Punitive damages are generally available for a breach of contract if the breach was deliberate.
    answer: false
    explanation: >-
      Contract remedies compensate and do not punish, even for an intentional breach. Punitive
      damages require conduct that is also a tort for which they are allowed.
    authority: Restatement (Second) of Contracts § 355
  - id: contracts-remedies-damages-exclusion
    kind: tf
    prompt: >-
      A clause in a negotiated contract between two businesses that excludes consequential damages
      is generally enforceable.
    answer: true
    explanation: >-
      Parties may allocate the risk of commercial loss by agreement. Courts ordinarily enforce
      such an exclusion unless it is unconscionable or against public policy.
    authority: Common law, majority rule; UCC § 2-719(3)
  - id: contracts-remedies-upset-customer
    kind: tf
    prompt: >-
      Damages for emotional distress are ordinarily not recoverable for breach of a commercial
      contract.
    answer: true
    explanation: >-
      They are allowed only when the breach also causes bodily harm or serious distress was a
      particularly likely result. Mishandling a funeral is the classic exception.
    authority: Restatement (Second) of Contracts § 353
  - id: contracts-remedies-no-effort
    kind: tf
    prompt: >-
      An injured party who makes no effort to limit its loss forfeits the entire claim for breach.
    answer: false
    explanation: >-
      The party loses only the part of the damages that reasonable efforts would have avoided.
      The rest remains recoverable.
    authority: Restatement (Second) of Contracts § 350
  - id: contracts-remedies-breaching-party
    kind: tf
    prompt: >-
      Under the Restatement, a party in breach may recover the value of a benefit it conferred,
      to the extent that it exceeds the loss it caused.
    answer: true
    explanation: >-
      Restitution is available even to a breaching party, so that the other side does not gain
      a windfall. The injured party's damages are subtracted first.
    authority: Restatement (Second) of Contracts § 374
  - id: contracts-remedies-replacement-painter
    kind: mcq
    prompt: >-
      A painter agrees to paint a house for $8,000, is paid nothing and refuses to start. The
      owner reasonably hires another painter for $9,500. What are the owner's damages?
    options:
      - $17,500
      - $1,500
      - $8,000
      - $9,500
    answer: $1,500
    explanation: >-
      The owner expected a painted house for $8,000 and had to pay $1,500 more. Awarding the full
      $9,500 would give the owner the job for free.
    authority: Restatement (Second) of Contracts § 347
  - id: contracts-remedies-stopped-midway
    kind: mcq
    prompt: >-
      A builder agrees to a $100,000 job that will cost $85,000 to perform. After the builder
      has spent $30,000, with nothing salvageable, the owner cancels without having paid. What
      are the builder's expectation damages?
    options:
      - $45,000
      - $100,000
      - $30,000
      - $15,000
    answer: $45,000
    explanation: >-
      The builder recovers the $30,000 spent plus the $15,000 profit. The full price would overcompensate,
      because the builder saved $55,000 by not finishing.
    authority: Restatement (Second) of Contracts § 347
  - id: contracts-remedies-late-machine-part
    kind: mcq
    prompt: >-
      A courier delivers a machine part three days late. The sender never mentioned, and the courier
      had no reason to know, that the sender's factory was idle without it. May the sender recover
      the factory's lost profits?
    options:
      - Yes, if the sender can prove the exact amount
      - Yes, because the delay in fact caused the loss
      - No, because the courier could not foresee that loss when it agreed
      - No, because lost profits are not a form of contract damages
    answer: No, because the courier could not foresee that loss when it agreed
    explanation: >-
      Special losses are recoverable only if the breaching party had reason to foresee them when
      the contract was made. Proof of causation and amount is necessary but not enough.
    authority: Hadley v. Baxendale, 156 Eng. Rep. 145 (1854)
  - id: contracts-remedies-untested-venture
    kind: mcq
    prompt: >-
      A promoter spends $12,000 advertising a first-of-its-kind festival, and the site owner then
      breaches. No one can say whether the festival would have made money. What may the promoter
      most likely recover?
    options:
      - The average profit of other festivals
      - The profit that the promoter hoped to earn
      - The $12,000 spent
      - A nominal sum only
    answer: The $12,000 spent
    explanation: >-
      Profits that cannot be proved with reasonable certainty are not recoverable, but the injured
      party may claim its reliance expenses instead. It is therefore not limited to a nominal
      award.
    authority: Restatement (Second) of Contracts §§ 349, 352
  - id: contracts-remedies-kept-building
    kind: mcq
    prompt: >-
      A county tells a contractor to stop work on a bridge, breaching their contract. The contractor
      finishes the bridge anyway and sues for the full price. What may it recover?
    options:
      - All of its costs through completion, but none of its profit
      - Its costs up to the notice, plus its expected profit
      - Nothing, because it ignored the notice
      - The full price, because it completed the work
    answer: Its costs up to the notice, plus its expected profit
    explanation: >-
      After a clear repudiation, a party may not run up damages by continuing to perform. The
      contractor keeps its claim for earlier costs and profit but bears the cost of the later
      work.
    authority: Restatement (Second) of Contracts § 350
  - id: contracts-remedies-inferior-job
    kind: mcq
    prompt: >-
      A hospital wrongfully fires its finance director with a year left on her contract. She searches
      diligently, but the only job offered is as a cashier, which she declines. How does that
      refusal affect her damages?
    options:
      - It bars recovery from the date that she declined
      - It has no effect, because the job was not comparable
      - It limits them to two weeks of pay
      - It reduces them by the wages that a cashier would earn
    answer: It has no effect, because the job was not comparable
    explanation: >-
      A wrongfully dismissed employee must make reasonable efforts to find comparable work. She
      need not accept a different or inferior job, so the cashier's wages are not deducted.
    authority: Restatement (Second) of Contracts § 350
  - id: contracts-remedies-flat-charge
    kind: mcq
    prompt: >-
      A $6,000 service contract says that any breach, however small, requires payment of $50,000
      "as liquidated damages and not as a penalty." A breach causes an easily measured $400 loss.
      What will a court most likely award?
    options:
      - $6,000
      - $50,000
      - $400
      - $50,400
    answer: $400
    explanation: >-
      A sum that bears no reasonable relation to the expected or actual loss is a penalty, whatever
      the contract calls it. The clause is disregarded and the injured party recovers its actual
      damages.
    authority: Restatement (Second) of Contracts § 356
  - id: contracts-remedies-refusing-to-convey
    kind: mcq
    prompt: >-
      A seller backs out of a valid written contract to sell a house. The buyer still wants that
      house. Why is a court likely to order the sale?
    options:
      - A deliberate breach calls for a punitive remedy
      - A written contract is specifically enforced as of right
      - Each parcel of land is treated as unique, so money is inadequate
      - An injured party may choose between damages and performance
    answer: Each parcel of land is treated as unique, so money is inadequate
    explanation: >-
      Specific performance is available when damages would be inadequate, and land is traditionally
      regarded as unique. It is a discretionary remedy, not one that an injured party may simply
      elect.
    authority: Restatement (Second) of Contracts §§ 359, 360
  - id: contracts-remedies-star-performer
    kind: mcq
    prompt: >-
      A famous singer under an exclusive three-month contract with one theater announces that
      she will sing for its rival instead. Which equitable order is a court most likely to grant?
    options:
      - An order that the rival close its doors
      - An order not to work in any occupation during the term
      - An order not to sing for the rival during the term
      - An order to perform at the theater as promised
    answer: An order not to sing for the rival during the term
    explanation: >-
      Courts will not compel personal services, but they may enjoin a performer with unique talents
      from working for a competitor. An order that left her no reasonable way to earn a living
      would be refused.
    authority: Restatement (Second) of Contracts § 367
  - id: contracts-remedies-typing-error
    kind: mcq
    prompt: >-
      The parties agree on the sale of 50 acres, but a typing error that neither notices makes
      the signed contract read "5 acres." The buyer wants the deal that they made. Which remedy
      fits?
    options:
      - Restitution
      - Rescission
      - Replevin
      - Reformation
    answer: Reformation
    explanation: >-
      A court may correct a writing that, by both parties' mistake, fails to express their agreement.
      Rescission would cancel the deal that the buyer wants to keep.
    authority: Restatement (Second) of Contracts § 155
  - id: contracts-remedies-hidden-pipe
    kind: mcq
    prompt: >-
      A builder innocently installs a different but equally good brand of pipe inside the walls
      of a new house. Replacing it would cost $90,000, and the house's value is unaffected. Which
      measure of damages will a court most likely use?
    options:
      - The full price of the plumbing work
      - The builder's profit on the whole contract
      - The cost of replacing the pipe
      - The difference in the value of the house
    answer: The difference in the value of the house
    explanation: >-
      Cost of repair is the usual measure for defective construction, but not when it is grossly
      out of proportion to the benefit. The owner then recovers the loss in market value, which
      here is little or nothing.
    authority: Jacob & Youngs, Inc. v. Kent, 230 N.Y. 239 (1921)
  - id: contracts-remedies-cheaper-substitute
    kind: mcq
    prompt: >-
      A landscaper breaches a $4,000 contract before being paid. The owner at once hires an equally
      good landscaper for $3,600 and has no other loss. What may the owner recover?
    options:
      - $4,000, the contract price
      - $3,600 in cover costs
      - $400 in compensatory damages
      - Nominal damages
    answer: Nominal damages
    explanation: >-
      Every breach gives a right to damages, but with no loss the award is only a token sum. The
      $400 difference is a saving to the owner and not a loss.
    authority: Restatement (Second) of Contracts § 346(2)
  - id: contracts-remedies-losing-deal
    kind: mcq
    prompt: >-
      A client prepays $10,000 for a report that, as it turns out, would have been worth only
      $7,000 to her. The consultant repudiates and does no work. Which measure gives the client
      the largest recovery?
    options:
      - Restitution of the benefit that she conferred
      - Consequential damages
      - Reliance damages, less her expected loss
      - Expectation damages
    answer: Restitution of the benefit that she conferred
    explanation: >-
      After a total breach, the injured party may recover what it paid, here $10,000, even if
      the bargain was a poor one. Expectation damages would give her only the report's $7,000
      value.
    authority: Restatement (Second) of Contracts § 373
  - id: contracts-remedies-agreed-daily-sum
    kind: mcq
    prompt: >-
      A valid clause sets damages for late completion at $500 a day. The builder finishes ten
      days late, and the owner proves that the delay actually cost $6,200. What may the owner
      recover for the delay?
    options:
      - $1,200
      - $5,000
      - $11,200
      - $6,200
    answer: $5,000
    explanation: >-
      A valid liquidated damages clause replaces actual damages for the breach that it covers.
      It binds both sides, so the owner cannot choose the higher actual loss.
    authority: Restatement (Second) of Contracts § 356
  - id: contracts-remedies-sharp-dealing
    kind: mcq
    prompt: >-
      A buyer used sharp and misleading tactics to obtain a contract for a rare painting, and
      promptly asks a court to order its delivery. Which defense best fits these facts?
    options:
      - Failure to mitigate
      - The statute of limitations
      - Laches
      - Unclean hands
    answer: Unclean hands
    explanation: >-
      A court of equity may deny relief to a plaintiff who acted unfairly in the same transaction.
      Laches is also an equitable defense, but it concerns prejudicial delay.
    authority: Principles of equity
  - id: contracts-remedies-overdue-invoice
    kind: mcq
    prompt: >-
      A customer fails to pay a fixed $20,000 fee on its due date. The contract says nothing about
      late payment. Besides the fee, what may the unpaid party ordinarily recover?
    options:
      - The value of time spent on the lawsuit
      - Triple the fee, if the delay was willful
      - Interest from the date that payment was due
      - A late fee in an amount that it chooses
    answer: Interest from the date that payment was due
    explanation: >-
      When a definite sum is not paid on time, interest runs from the due date, usually at a rate
      set by statute. A late fee must be agreed on and cannot be imposed afterward.
    authority: Restatement (Second) of Contracts § 354
