id: contracts-third-parties
areaId: contracts
title: Third-party rights and duties
order: 7
isPremium: true
keyRules:
  - >-
    An outsider may enforce a contract only if the parties intended to give that person the benefit
    of the performance.
  - >-
    The parties may change a beneficiary's rights until the beneficiary assents, relies or sues.
  - >-
    Most rights can be assigned without consent, unless the transfer would materially change the
    obligor's duty or risk.
  - >-
    An assignee takes only the rights that the assignor had, subject to the obligor's defenses
    under the contract.
  - >-
    Most nonpersonal duties can be delegated, but the delegating party stays liable unless the
    obligee releases it.
items:
  - id: contracts-third-parties-privity
    kind: term
    prompt: Privity of contract
    answer: The legal relationship between the parties who made an agreement.
    explanation: Traditionally only those within it could sue on the agreement.
    authority: Common law, majority rule
  - id: contracts-third-parties-assignment
    kind: term
    prompt: Assignment
    answer: A present transfer of a contractual right to another person.
    explanation: The transferor's own right to the performance ends when the transfer is made.
    authority: Restatement (Second) of Contracts § 317
  - id: contracts-third-parties-delegation
    kind: term
    prompt: Delegation
    answer: The appointment of another person to perform one's contractual duty.
    explanation: A general contractor's use of a subcontractor is a familiar example.
    authority: Restatement (Second) of Contracts § 318
  - id: contracts-third-parties-assignor
    kind: term
    prompt: Assignor
    answer: The party who transfers away a right under a contract.
    explanation: A business that sells its accounts receivable plays this role.
    authority: Restatement (Second) of Contracts § 317
  - id: contracts-third-parties-assignee
    kind: term
    prompt: Assignee
    answer: The person to whom an existing contract right is transferred.
    explanation: >-
      Unlike a third-party beneficiary, this person gets the right after the contract is made.
    authority: Restatement (Second) of Contracts § 317
  - id: contracts-third-parties-obligor
    kind: term
    prompt: Obligor
    answer: The party who owes a performance, such as a payment, under a contract.
    explanation: The party to whom the performance is owed is the obligee.
    authority: Common law, majority rule
  - id: contracts-third-parties-creditor-beneficiary
    kind: term
    prompt: Creditor beneficiary
    answer: >-
      An outsider for whom a performance is promised in order to satisfy a debt that the promisee
      owes.
    explanation: The Second Restatement treats this person as one kind of intended beneficiary.
    authority: Restatement (Second) of Contracts § 302(1)(a)
  - id: contracts-third-parties-donee-beneficiary
    kind: term
    prompt: Donee beneficiary
    answer: An outsider for whom a performance is promised as a gift from the promisee.
    explanation: This person may enforce the promise despite having paid nothing for it.
    authority: Restatement (Second) of Contracts § 302(1)(b)
  - id: contracts-third-parties-incidental-beneficiary
    kind: term
    prompt: Incidental beneficiary
    answer: >-
      An outsider who happens to gain from a contract that was not meant to give that person rights.
    explanation: This person cannot sue, however large the expected gain.
    authority: Restatement (Second) of Contracts §§ 302(2), 315
  - id: contracts-third-parties-vesting
    kind: term
    prompt: Vesting of beneficiary rights
    answer: >-
      The point after which the original parties can no longer alter an outsider's benefit without
      consent.
    explanation: A contract may postpone it by reserving a power to change the beneficiary.
    authority: Restatement (Second) of Contracts § 311
  - id: contracts-third-parties-not-yet-named
    kind: tf
    prompt: An intended beneficiary must be identified by name when the contract is made.
    answer: false
    explanation: >-
      It is enough that the beneficiary can be identified when performance is due. A contract
      may benefit a class of people or even someone not yet born.
    authority: Restatement (Second) of Contracts § 308
  - id: contracts-third-parties-debtor-consent
    kind: tf
    prompt: A creditor ordinarily needs the debtor's consent to assign a right to be paid money.
    answer: false
    explanation: >-
      A right to payment is freely assignable, because paying a different person does not materially
      change the debtor's duty. The debtor needs notice only to know whom to pay.
    authority: Restatement (Second) of Contracts § 317(2)
  - id: contracts-third-parties-oral-transfer
    kind: tf
    prompt: >-
      Unless a statute or the contract requires a writing, a contract right may be assigned orally.
    answer: true
    explanation: >-
      The common law requires only that the holder show a present intent to transfer the right.
      No particular form or wording is needed.
    authority: Restatement (Second) of Contracts § 324
  - id: contracts-third-parties-promisee-sues
    kind: tf
    prompt: >-
      The party who bargained for a promise to benefit a third person may also enforce that promise.
    answer: true
    explanation: >-
      The promisor owes the duty to the promisee as well as to the intended beneficiary. The promisee
      may seek specific performance when its own damages would be inadequate.
    authority: Restatement (Second) of Contracts §§ 305, 307
  - id: contracts-third-parties-solvency-warranty
    kind: tf
    prompt: >-
      A person who assigns a right to payment for value impliedly warrants that the debtor will
      pay.
    answer: false
    explanation: >-
      The assignor warrants that the right exists as represented and that the assignor will not
      impair it. The risk that the debtor cannot or will not pay falls on the assignee unless
      they agree otherwise.
    authority: Restatement (Second) of Contracts § 333
  - id: contracts-third-parties-cafe-next-door
    kind: mcq
    prompt: >-
      A developer hires a builder to put up an office tower. The owner of a nearby cafe expects
      many new customers. The builder abandons the job. May the cafe owner sue the builder on
      the contract?
    options:
      - No, because only a signer can enforce a contract
      - Yes, as a donee beneficiary
      - No, because the contract was not meant to benefit the cafe
      - Yes, because the cafe's loss was foreseeable
    answer: No, because the contract was not meant to benefit the cafe
    explanation: >-
      Only an intended beneficiary may sue, and the cafe's gain was a side effect. Some nonsigners
      can enforce a contract, but foreseeable loss alone does not make a person one of them.
    authority: Restatement (Second) of Contracts §§ 302, 315
  - id: contracts-third-parties-life-policy
    kind: mcq
    prompt: >-
      A woman buys a life insurance policy and names her brother, to whom she owes nothing, to
      receive the proceeds. What is the brother's status?
    options:
      - Donee beneficiary
      - Assignee of the policy
      - Creditor beneficiary
      - Incidental beneficiary
    answer: Donee beneficiary
    explanation: >-
      She arranged the insurer's promise in order to make him a gift. He is not an assignee, because
      his right was created by the contract itself and was not transferred later.
    authority: Restatement (Second) of Contracts § 302(1)(b)
  - id: contracts-third-parties-assumed-debt
    kind: mcq
    prompt: >-
      A shop owner owes a supplier $9,000. She sells the shop to a buyer, who promises her that
      he will pay that debt. The supplier releases no one and is not paid. From whom may the supplier
      seek the money?
    options:
      - Each of them, for $9,000 apiece
      - The former owner only, for lack of privity
      - Either of them, up to $9,000 in total
      - The buyer only, because he assumed the debt
    answer: Either of them, up to $9,000 in total
    explanation: >-
      The supplier is an intended beneficiary of the buyer's promise and also keeps its original
      claim against the former owner. It may pursue both but can collect the debt only once.
    authority: Restatement (Second) of Contracts § 310
  - id: contracts-third-parties-changed-plans
    kind: mcq
    prompt: >-
      A father contracts with a builder to construct a studio for his daughter. Before she learns
      of the contract, the father and the builder agree to cancel it. May she enforce it?
    options:
      - No, because she gave the builder no consideration
      - Yes, because she was an intended beneficiary
      - Yes, because her rights vested when it was signed
      - No, because she had not yet assented, relied or sued
    answer: No, because she had not yet assented, relied or sued
    explanation: >-
      The parties may modify or cancel a beneficiary's rights until the beneficiary assents at
      their request, materially relies or brings suit. Being an intended beneficiary does not
      lock in the benefit before then.
    authority: Restatement (Second) of Contracts § 311
  - id: contracts-third-parties-undelivered-car
    kind: mcq
    prompt: >-
      A buyer promises to pay the $6,000 price of a car to the seller's nephew as a gift. The
      seller never delivers the car. The nephew sues the buyer for the money. What is the result?
    options:
      - The buyer wins, as a gift beneficiary has no right to sue
      - The buyer wins by raising the seller's breach
      - The nephew wins if he had assented to the contract
      - The nephew wins, as he himself breached no promise
    answer: The buyer wins by raising the seller's breach
    explanation: >-
      A beneficiary's right is subject to the promisor's defenses under the contract, including
      the promisee's failure to perform. The nephew's innocence gives him no greater right than
      the contract created.
    authority: Restatement (Second) of Contracts § 309
  - id: contracts-third-parties-paid-wrong-party
    kind: mcq
    prompt: >-
      A contractor assigns its right to a $5,000 payment to a bank. No one tells the customer,
      who pays the contractor in full. The bank then demands payment from the customer. What is
      the result?
    options:
      - The assignment was void for lack of notice
      - The customer owes nothing more
      - The customer must pay the bank $5,000
      - The customer and the contractor each owe half
    answer: The customer owes nothing more
    explanation: >-
      An obligor who pays the assignor before receiving notice of an assignment is discharged.
      The assignment was still valid, so the bank may recover the money from the contractor.
    authority: Restatement (Second) of Contracts § 338(1)
  - id: contracts-third-parties-leaky-roof
    kind: mcq
    prompt: >-
      A roofer assigns its right to a $10,000 payment to a finance company, which knows of no
      problems. The roof is defective and needs $3,000 in repairs. The owner signed no note or
      waiver. How much can the finance company collect from the owner?
    options:
      - $3,000
      - $10,000
      - $7,000
      - Nothing
    answer: $7,000
    explanation: >-
      An assignee stands in the assignor's shoes and takes subject to the obligor's claims under
      the same contract. Good faith does not cut off those claims, as it might for a holder in
      due course of a negotiable note.
    authority: Restatement (Second) of Contracts § 336
  - id: contracts-third-parties-muralist
    kind: mcq
    prompt: >-
      A client hires a well-known artist to paint a mural. Without asking, the artist sends an
      equally skilled colleague to do it. Must the client accept the colleague's work?
    options:
      - No, because a duty can be delegated only in a signed writing
      - No, because the client chose the artist for personal skill
      - Yes, because the colleague is equally skilled
      - Yes, because the contract did not forbid it
    answer: No, because the client chose the artist for personal skill
    explanation: >-
      A duty cannot be delegated when the other party has a substantial interest in having that
      particular person perform. The substitute's equal talent does not remove that interest.
    authority: Restatement (Second) of Contracts § 318(2)
  - id: contracts-third-parties-substitute-plow
    kind: mcq
    prompt: >-
      A snow removal company delegates a customer's contract to another firm. The customer is
      told and does not object. The other firm never shows up. Is the original company liable?
    options:
      - No, because the delegation transferred the duty
      - No, because the customer's silence made a novation
      - Yes, but only if it chose the other firm carelessly
      - Yes, because the customer never agreed to release it from the duty
    answer: Yes, because the customer never agreed to release it from the duty
    explanation: >-
      Delegation does not discharge the delegating party. A novation needs the customer's agreement
      to release that party, and merely allowing a substitute to perform is not enough.
    authority: Restatement (Second) of Contracts §§ 318(3), 329
  - id: contracts-third-parties-paid-substitute
    kind: mcq
    prompt: >-
      For a fee, a second moving company promises a first mover that it will handle a customer's
      move. It then fails to appear. On what theory may the customer sue the second company?
    options:
      - As a party to a novation
      - As the first mover's assignee
      - As an intended beneficiary
      - As an undisclosed principal
    answer: As an intended beneficiary
    explanation: >-
      A delegate's promise to perform the duty is made for the obligee's benefit, so the obligee
      may enforce it. There was no novation, because the customer did not agree to release the
      first mover.
    authority: Restatement (Second) of Contracts §§ 302, 328
  - id: contracts-third-parties-no-transfer-clause
    kind: mcq
    prompt: >-
      A service contract says only that the provider "shall not assign its right to payment."
      The provider assigns that right anyway. Under the usual common-law reading, what is the
      effect?
    options:
      - The assignment is effective, although it is a breach
      - The assignment is void, and the debt is discharged
      - The assignment is void, but the provider may still collect
      - The whole contract ends automatically
    answer: The assignment is effective, although it is a breach
    explanation: >-
      The common law reads such a clause as a promise not to assign, so it takes clear words such
      as "any assignment is void" to defeat the transfer. Where UCC Article 9 applies to the assignment,
      it overrides the clause altogether.
    authority: Restatement (Second) of Contracts § 322(2); UCC § 9-406(d)
  - id: contracts-third-parties-gift-of-payment
    kind: mcq
    prompt: >-
      A tutor orally tells her nephew that she is giving him her right to a $500 fee. He pays
      nothing, receives no document and does not rely. Before the fee is paid, she changes her
      mind. May she revoke?
    options:
      - No, unless the student agrees
      - No, because an assignment is a completed transfer
      - Yes, because the assignment was gratuitous
      - Yes, because even a paid assignor may revoke before payment
    answer: Yes, because the assignment was gratuitous
    explanation: >-
      An oral gift assignment is effective but revocable until it is collected or relied on, or
      a writing or token is delivered. An assignment for value, by contrast, cannot be revoked.
    authority: Restatement (Second) of Contracts § 332
  - id: contracts-third-parties-different-driver
    kind: mcq
    prompt: Which right is least likely to be assignable without the other party's consent?
    options:
      - A driver's right to coverage under an auto liability policy
      - A buyer's right to 100 standard bricks
      - A seller's right to the price of delivered goods
      - A lender's right to monthly loan payments
    answer: A driver's right to coverage under an auto liability policy
    explanation: >-
      A right cannot be assigned if the change would materially increase the obligor's risk, and
      an insurer's risk depends on who is insured. Paying money or delivering standard goods is
      the same burden whoever receives it.
    authority: Restatement (Second) of Contracts § 317(2)(a)
  - id: contracts-third-parties-whole-contract
    kind: mcq
    prompt: >-
      A pool service signs a paper stating, "I assign the contract and all my rights under it"
      to a competitor that is buying its route. Nothing suggests a different intent. What does
      the competitor take on?
    options:
      - The unperformed duties but none of the rights
      - The rights but none of the unperformed duties
      - Only the payments already earned
      - Both the rights and the unperformed duties
    answer: Both the rights and the unperformed duties
    explanation: >-
      General words assigning "the contract" both assign the rights and delegate the duties, and
      acceptance is a promise to perform them. An assignment made only as security is the main
      exception.
    authority: Restatement (Second) of Contracts § 328
  - id: contracts-third-parties-future-words
    kind: mcq
    prompt: >-
      A consultant tells a creditor, "When my client pays me next month, I will give you the money."
      Why is this not an assignment?
    options:
      - It transfers no right at present
      - It was not supported by a new payment
      - It concerns money that is not yet due
      - It was not communicated to the client
    answer: It transfers no right at present
    explanation: >-
      An assignment requires an intent to transfer the right now, with no further action by the
      holder. A right to money that is not yet due can be assigned, but this consultant only promised
      to pay later.
    authority: Restatement (Second) of Contracts §§ 324, 330
  - id: contracts-third-parties-city-contract
    kind: mcq
    prompt: >-
      A city hires a company to maintain its streetlights. The contract says nothing about claims
      by the public. A resident whose shop loses evening sales during an outage sues on the contract.
      How is the resident usually classified?
    options:
      - As an incidental beneficiary
      - As a donee beneficiary
      - As a party, through payment of taxes
      - As a creditor beneficiary
    answer: As an incidental beneficiary
    explanation: >-
      Members of the public are treated as incidental beneficiaries of government contracts unless
      the contract shows an intent to make the contractor liable to them. Paying taxes does not
      make a resident a party.
    authority: Restatement (Second) of Contracts § 313
