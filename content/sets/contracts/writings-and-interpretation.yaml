id: contracts-writings-and-interpretation
areaId: contracts
title: Writings and interpretation
order: 4
isPremium: true
keyRules:
  - >-
    Oral contracts are enforceable unless a statute requires a writing, as it does for land sales,
    guaranties and deals that cannot be performed within a year.
  - >-
    A writing satisfies the statute of frauds if it states the essential terms and is signed by
    the party against whom enforcement is sought.
  - >-
    Earlier agreements cannot contradict a final writing, and they cannot add to one that is also
    complete.
  - >-
    Outside evidence remains admissible to explain an ambiguity, prove a defense or show a later
    modification.
  - >-
    Courts read a contract as a whole, prefer specific and negotiated terms, and resolve remaining
    doubt against the drafter.
items:
  - id: contracts-writings-and-interpretation-statute-of-frauds
    kind: term
    prompt: Statute of frauds
    answer: A law that makes certain kinds of agreements unenforceable without a signed writing.
    explanation: Despite its name, it applies whether or not anyone has been dishonest.
    authority: Restatement (Second) of Contracts § 110
  - id: contracts-writings-and-interpretation-parol-evidence
    kind: term
    prompt: Parol evidence rule
    answer: >-
      The doctrine that bars use of earlier or simultaneous oral deals, or earlier drafts, to
      contradict a final writing.
    explanation: It assumes that a writing exists and decides what the contract's terms are.
    authority: Restatement (Second) of Contracts § 213
  - id: contracts-writings-and-interpretation-merger-clause
    kind: term
    prompt: Merger clause
    answer: A provision stating that the document is the parties' entire and final agreement.
    explanation: It is also called an integration clause or an entire-agreement clause.
    authority: Restatement (Second) of Contracts § 216
  - id: contracts-writings-and-interpretation-partial-integration
    kind: term
    prompt: Partial integration
    answer: A writing that is final on the terms it contains but does not state the whole deal.
    explanation: >-
      Consistent additional terms may supplement it, but nothing earlier may contradict it.
    authority: Restatement (Second) of Contracts § 210
  - id: contracts-writings-and-interpretation-contra-proferentem
    kind: term
    prompt: Contra proferentem
    answer: The rule that unclear language is read against the party who drafted it.
    explanation: Courts use it most readily on standard forms such as insurance policies.
    authority: Restatement (Second) of Contracts § 206
  - id: contracts-writings-and-interpretation-main-purpose
    kind: term
    prompt: Main purpose rule
    answer: >-
      The exception that enforces an oral guaranty made chiefly for the guarantor's own economic
      advantage.
    explanation: It is also called the leading object rule.
    authority: Restatement (Second) of Contracts § 116
  - id: contracts-writings-and-interpretation-latent-ambiguity
    kind: term
    prompt: Latent ambiguity
    answer: >-
      An uncertainty that appears only when seemingly clear words are applied to outside facts.
    explanation: >-
      A sale of "my Elm Street house" by an owner of two houses on that street is an example.
    authority: Common law, majority rule
  - id: contracts-writings-and-interpretation-severability
    kind: term
    prompt: Severability clause
    answer: >-
      A provision that keeps the rest of an agreement in force if one part is held invalid.
    explanation: It tells the court that the parties would rather lose one term than the whole
      deal.
    authority: Standard drafting practice
  - id: contracts-writings-and-interpretation-recitals
    kind: term
    prompt: Recitals
    answer: Introductory statements that give the background and purpose of an agreement.
    explanation: They often begin with "Whereas" and yield to the operative terms in a conflict.
    authority: Standard drafting practice
  - id: contracts-writings-and-interpretation-choice-of-law
    kind: term
    prompt: Choice-of-law clause
    answer: A provision naming the jurisdiction whose legal rules will govern an agreement.
    explanation: >-
      It does not decide where a suit must be filed, which is the job of a forum selection clause.
    authority: Standard drafting practice
  - id: contracts-writings-and-interpretation-several-documents
    kind: tf
    prompt: >-
      A signed letter and an unsigned price sheet that clearly relate to the same deal may be
      read together to satisfy the statute of frauds.
    answer: true
    explanation: >-
      The required memorandum may consist of several writings if one is signed and they clearly
      concern the same transaction. No single formal contract is needed.
    authority: Restatement (Second) of Contracts § 132
  - id: contracts-writings-and-interpretation-both-performed
    kind: tf
    prompt: >-
      After both sides have fully performed an oral contract that should have been in writing,
      either may undo it under the statute of frauds.
    answer: false
    explanation: >-
      The statute is a defense to enforcement and does not make the contract void. Once both sides
      have performed, it gives no ground for reversing the exchange.
    authority: Restatement (Second) of Contracts § 145
  - id: contracts-writings-and-interpretation-electronic-signature
    kind: tf
    prompt: >-
      Under federal law, a commercial contract may not be denied legal effect solely because it
      was signed electronically.
    answer: true
    explanation: >-
      The E-SIGN Act gives electronic signatures and records the same standing as ink and paper
      in transactions affecting interstate commerce. It excludes some documents, such as wills.
    authority: 15 U.S.C. §§ 7001(a), 7003(a)
  - id: contracts-writings-and-interpretation-notary
    kind: tf
    prompt: A contract that falls within the statute of frauds must be notarized or witnessed.
    answer: false
    explanation: >-
      The statute calls only for a signed writing. Acknowledgment before a notary matters for
      other purposes, such as recording a deed.
    authority: Restatement (Second) of Contracts § 131
  - id: contracts-writings-and-interpretation-executor-promise
    kind: tf
    prompt: >-
      An executor's promise to a creditor to pay the decedent's debt from the executor's own money
      generally must be in writing.
    answer: true
    explanation: >-
      This promise is one of the traditional categories in the statute of frauds. A promise to
      pay the debt from estate assets is outside that category.
    authority: Restatement (Second) of Contracts § 111
  - id: contracts-writings-and-interpretation-lifetime-care
    kind: mcq
    prompt: >-
      A company orally agrees to employ a worker for the rest of the worker's life. Under the
      majority rule, does the one-year provision of the statute of frauds apply?
    options:
      - Yes, because it has no fixed end date
      - Yes, because it will probably last for years
      - No, because it could be fully performed within a year
      - No, because employment contracts are exempt
    answer: No, because it could be fully performed within a year
    explanation: >-
      The provision covers only contracts that cannot possibly be performed within a year. The
      worker could die within the year, completing the contract, so its likely length is irrelevant.
    authority: Restatement (Second) of Contracts § 130
  - id: contracts-writings-and-interpretation-distant-concert
    kind: mcq
    prompt: >-
      On March 1, a singer orally agrees to give a two-hour concert on June 1 of the following
      year. The singer later backs out and pleads the statute of frauds. Does the statute apply?
    options:
      - No, because the performance takes only two hours
      - Yes, because all personal services require a writing
      - No, because the year runs from the start of the work
      - Yes, because the year runs from the agreement
    answer: Yes, because the year runs from the agreement
    explanation: >-
      The year is measured from the making of the contract to the end of performance. The concert
      is 15 months away, so its short length does not matter.
    authority: Restatement (Second) of Contracts § 130
  - id: contracts-writings-and-interpretation-which-needs-writing
    kind: mcq
    prompt: Which agreement must generally be evidenced by a signed writing?
    options:
      - A month-to-month apartment rental
      - A $15,000 kitchen design project lasting ten weeks
      - A six-month consulting job for $90,000
      - A sale of a permanent easement for $300
    answer: A sale of a permanent easement for $300
    explanation: >-
      An easement is an interest in land, so its sale needs a writing at any price. A service
      contract that can be performed within a year needs none, however large the fee.
    authority: Restatement (Second) of Contracts §§ 125, 127
  - id: contracts-writings-and-interpretation-mother-backs-loan
    kind: mcq
    prompt: >-
      Purely out of affection, a mother tells a lender by phone, "Make the loan to my son, and
      if he does not repay it, I will." The son defaults. What is her best defense?
    options:
      - A promise to answer for another's debt needs a writing
      - She received no part of the loan as consideration
      - The parol evidence rule bars proof of the call
      - A parent cannot guarantee an adult child's debt
    answer: A promise to answer for another's debt needs a writing
    explanation: >-
      A promise to a creditor to pay if the debtor does not is within the statute of frauds. Her
      promise had consideration, because the lender made the loan that she requested.
    authority: Restatement (Second) of Contracts §§ 110, 112
  - id: contracts-writings-and-interpretation-one-signature
    kind: mcq
    prompt: >-
      After an oral deal for land, the seller sends the buyer a signed letter stating all the
      essential terms. The buyer signs nothing and does nothing more. Against whom does the letter
      satisfy the statute of frauds?
    options:
      - The seller only
      - Both of the parties
      - The buyer only
      - Neither of the parties
    answer: The seller only
    explanation: >-
      The writing must be signed by the party to be charged, meaning the one against whom enforcement
      is sought. Both signatures are not required, so the seller can be held while the buyer cannot.
    authority: Restatement (Second) of Contracts §§ 131, 135
  - id: contracts-writings-and-interpretation-moved-in
    kind: mcq
    prompt: >-
      Under an oral agreement to buy a house, a buyer pays part of the price, moves in and builds
      a garage, all with the seller's approval. The seller then refuses to convey. Which doctrine
      best helps the buyer?
    options:
      - The plain meaning rule
      - Merger
      - Part performance
      - The main purpose rule
    answer: Part performance
    explanation: >-
      Payment, possession and improvements in reliance on an oral land contract allow a court
      to order the conveyance. The main purpose rule is an exception for guaranties and not for
      land sales.
    authority: Restatement (Second) of Contracts § 129
  - id: contracts-writings-and-interpretation-wedding-promise
    kind: mcq
    prompt: Which promise falls within the marriage provision of the statute of frauds?
    options:
      - A couple's simple exchange of promises to marry
      - A promise to give a friend a wedding present
      - A promise to pay a caterer for a wedding reception
      - A promise to transfer stock in return for marrying the promisor
    answer: A promise to transfer stock in return for marrying the promisor
    explanation: >-
      The provision covers promises for which marriage is the consideration. Mutual promises to
      marry, with nothing more, are the traditional exception.
    authority: Restatement (Second) of Contracts § 124
  - id: contracts-writings-and-interpretation-promised-discount
    kind: mcq
    prompt: >-
      A final, complete written lease sets rent at $2,000 a month. The tenant offers to testify
      that, just before signing, the parties orally agreed on $1,700. No fraud or drafting error
      is claimed. May the testimony be used to set the rent?
    options:
      - No, because it contradicts the final writing
      - No, because a party may not testify about its own contract
      - Yes, because it shows what the parties truly intended
      - Yes, because the oral agreement was made first
    answer: No, because it contradicts the final writing
    explanation: >-
      A final writing supersedes earlier agreements that conflict with it. That the oral deal
      came first is the very reason it is barred.
    authority: Restatement (Second) of Contracts §§ 213, 215
  - id: contracts-writings-and-interpretation-later-call
    kind: mcq
    prompt: >-
      Two months after signing a complete written landscaping contract, the parties agree by phone
      to add tree trimming for $400. Does the parol evidence rule bar proof of the call?
    options:
      - Yes, because the call adds a term to a complete writing
      - No, because the call came after the writing
      - No, because the added amount is under $500
      - Yes, because the call was oral
    answer: No, because the call came after the writing
    explanation: >-
      The rule reaches only agreements made before or at the time of the writing. Even a complete
      writing does not prevent the parties from making a later deal.
    authority: Restatement (Second) of Contracts § 213
  - id: contracts-writings-and-interpretation-false-revenue
    kind: mcq
    prompt: >-
      A buyer signed a final written contract to purchase a cafe. She seeks rescission and offers
      to testify that the seller lied about its revenue to get her to sign. The contract says
      nothing about such statements. Is the testimony barred?
    options:
      - No, because the rule restricts only the drafter
      - No, because evidence of fraud is admissible to attack a contract
      - Yes, because the statement came before the signing
      - Yes, because the writing is not ambiguous
    answer: No, because evidence of fraud is admissible to attack a contract
    explanation: >-
      The parol evidence rule does not exclude evidence of fraud, duress, mistake or illegality.
      An ambiguity is needed only when evidence is offered to explain a term, and this evidence
      challenges the contract's validity.
    authority: Restatement (Second) of Contracts § 214(d)
  - id: contracts-writings-and-interpretation-handwritten-change
    kind: mcq
    prompt: >-
      A printed form says that payment is due in 30 days. Before signing, the parties wrote "payment
      due in 60 days" in the margin but did not strike the printed line. When is payment most
      likely due?
    options:
      - In 45 days, as the two terms are averaged
      - In a reasonable time, as the two terms cancel out
      - In 30 days, as the printed term controls
      - In 60 days, as the added term controls
    answer: In 60 days, as the added term controls
    explanation: >-
      Terms that the parties separately added prevail over conflicting standard language, because
      they better show actual intent. Courts use that preference before treating the terms as
      canceling each other.
    authority: Restatement (Second) of Contracts § 203(d)
  - id: contracts-writings-and-interpretation-general-and-specific
    kind: mcq
    prompt: >-
      One clause of a lease says that the tenant makes "all repairs." Another says that the landlord
      "will repair the roof." The roof leaks. How will a court most likely read the lease?
    options:
      - They split the cost, because the terms conflict
      - The landlord repairs it, because the specific term controls
      - The tenant repairs it, because the broader term controls
      - The clause that appears first in the lease controls the outcome
    answer: The landlord repairs it, because the specific term controls
    explanation: >-
      A specific term is read as an exception to a general one, which gives effect to both. Applying
      "all repairs" to the roof would leave the roof clause meaningless.
    authority: Restatement (Second) of Contracts § 203(a), (c)
  - id: contracts-writings-and-interpretation-two-ships
    kind: mcq
    prompt: >-
      A contract calls for cotton to arrive on a named ship. Unknown to either party, two ships
      have that name and sail months apart. Each party reasonably meant a different ship, and
      the timing is material. What is the result?
    options:
      - There is no contract, for lack of mutual assent
      - The buyer's meaning controls, as the buyer pays
      - The seller's meaning controls, as the seller ships
      - The earlier sailing controls
    answer: There is no contract, for lack of mutual assent
    explanation: >-
      When parties attach materially different meanings to a term and neither has reason to know
      of the other's meaning, no contract forms. One side's meaning would control only if the
      other side knew or had reason to know of it.
    authority: Restatement (Second) of Contracts § 20
  - id: contracts-writings-and-interpretation-clear-words
    kind: mcq
    prompt: >-
      In a state that follows the four corners approach, a judge finds that a complete written
      contract is unambiguous. Where does the judge look for its meaning?
    options:
      - To the drafting attorney's notes
      - To the parties' testimony about their intent
      - To the document alone
      - To the drafts exchanged in negotiation
    answer: To the document alone
    explanation: >-
      Under this approach, clear language is given its ordinary meaning without outside evidence.
      Drafts and testimony are considered only after the court finds an ambiguity.
    authority: Common law, plain meaning rule
  - id: contracts-writings-and-interpretation-paid-deposit
    kind: mcq
    prompt: >-
      A buyer pays a $5,000 deposit under an oral contract to buy a vacant lot. The seller backs
      out and successfully pleads the statute of frauds. What may the buyer recover?
    options:
      - Nothing at all
      - The deposit, as restitution
      - Twice the deposit, as a penalty
      - The profit expected on the lot
    answer: The deposit, as restitution
    explanation: >-
      A party may recover a benefit conferred under a contract that the statute makes unenforceable.
      Awarding the expected profit would be enforcing the contract, which the statute forbids.
    authority: Restatement (Second) of Contracts § 375
  - id: contracts-writings-and-interpretation-pass-through-loss
    kind: mcq
    prompt: >-
      A client hiring a contractor wants the contractor to cover any losses that the client suffers
      from outsiders' claims about the work. Which clause should the paralegal's draft include?
    options:
      - A force majeure clause
      - A forum selection clause
      - A limitation of liability clause
      - An indemnification clause
    answer: An indemnification clause
    explanation: >-
      An indemnification clause makes one party reimburse the other for specified losses, commonly
      third-party claims. A limitation of liability clause caps what a party must pay and does
      not shift outside claims to it.
    authority: Standard drafting practice
