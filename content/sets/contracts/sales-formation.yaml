id: contracts-sales-formation
areaId: contracts
title: 'UCC sales: scope and formation'
order: 8
isPremium: true
keyRules:
  - UCC Article 2 governs sales of goods by anyone, with some extra rules for merchants.
  - >-
    A sales contract can form with open terms if the parties intend to be bound and there is a
    reasonably certain basis for a remedy.
  - >-
    A merchant's signed promise to hold an offer open is binding without consideration for up
    to three months.
  - >-
    A definite acceptance forms a contract even if it adds terms, unless it is expressly conditional
    on assent to them.
  - >-
    A sale of goods for $500 or more needs a signed writing showing the quantity, unless an exception
    applies.
items:
  - id: contracts-sales-formation-goods
    kind: term
    prompt: Goods
    answer: Tangible things that are movable when they are identified to a contract for sale.
    explanation: >-
      The category includes animals and growing crops but not land or investment securities.
    authority: UCC § 2-105(1)
  - id: contracts-sales-formation-merchant
    kind: term
    prompt: Merchant
    answer: >-
      One who deals in items of the kind sold or claims special knowledge of them by occupation.
    explanation: Several Article 2 rules hold this party to a higher standard than a casual seller.
    authority: UCC § 2-104(1)
  - id: contracts-sales-formation-firm-offer
    kind: term
    prompt: Firm offer
    answer: >-
      A dealer's signed assurance that a proposal to buy or sell will stay open, binding without
      payment.
    explanation: It does the work of an option contract without consideration.
    authority: UCC § 2-205
  - id: contracts-sales-formation-output
    kind: term
    prompt: Output contract
    answer: An agreement to sell everything that the seller produces to one buyer.
    explanation: The quantity is whatever the seller actually makes in good faith.
    authority: UCC § 2-306(1)
  - id: contracts-sales-formation-requirements
    kind: term
    prompt: Requirements contract
    answer: An agreement to buy all that the buyer needs of an item from one seller.
    explanation: It is definite enough to enforce even though it names no number.
    authority: UCC § 2-306(1)
  - id: contracts-sales-formation-usage-of-trade
    kind: term
    prompt: Usage of trade
    answer: >-
      A practice so regularly followed in an industry that parties are expected to observe it.
    explanation: It can give an ordinary word a special commercial meaning.
    authority: UCC § 1-303(c)
  - id: contracts-sales-formation-course-of-dealing
    kind: term
    prompt: Course of dealing
    answer: The pattern of conduct between the same parties in their earlier transactions.
    explanation: It supplies a shared understanding for reading their next agreement.
    authority: UCC § 1-303(b)
  - id: contracts-sales-formation-course-of-performance
    kind: term
    prompt: Course of performance
    answer: >-
      The parties' repeated conduct, accepted without objection, under the very contract in dispute.
    explanation: It requires more than one occasion, as with monthly deliveries.
    authority: UCC § 1-303(a)
  - id: contracts-sales-formation-battle-of-forms
    kind: term
    prompt: Battle of the forms
    answer: >-
      The conflict that arises when a buyer and seller exchange standard documents whose terms
      differ.
    explanation: It typically involves a purchase order and an acknowledgment.
    authority: UCC § 2-207
  - id: contracts-sales-formation-gap-filler
    kind: term
    prompt: Gap filler
    answer: A default term that the UCC supplies when the parties leave a point open.
    explanation: There are defaults for price, place and time, but none for quantity.
    authority: UCC §§ 2-305, 2-308, 2-309
  - id: contracts-sales-formation-private-sale
    kind: tf
    prompt: >-
      UCC Article 2 does not apply when one neighbor sells a used bicycle to another, because
      neither is a merchant.
    answer: false
    explanation: >-
      Article 2 covers sales of goods whoever the parties are. Merchant status matters only for
      particular rules, such as firm offers.
    authority: UCC §§ 2-102, 2-105(1)
  - id: contracts-sales-formation-federal-statute
    kind: tf
    prompt: The Uniform Commercial Code is a federal statute enacted by Congress.
    answer: false
    explanation: >-
      It is a model act that becomes law only when a state legislature enacts it. Research should
      therefore start with the governing state's own version.
    authority: Uniform Commercial Code, state enactments
  - id: contracts-sales-formation-shipping-accepts
    kind: tf
    prompt: >-
      Unless an order clearly says otherwise, a seller may accept an order for prompt shipment
      either by promising to ship or by shipping.
    answer: true
    explanation: >-
      The UCC allows acceptance in any reasonable manner. An order for prompt shipment invites
      either a prompt promise or the shipment itself.
    authority: UCC § 2-206(1)(b)
  - id: contracts-sales-formation-deposition-admission
    kind: tf
    prompt: >-
      A party who admits in testimony that an oral contract for goods was made loses the statute
      of frauds defense up to the quantity admitted.
    answer: true
    explanation: >-
      An admission in a pleading, in testimony or otherwise in court takes the place of a writing.
      Enforcement is limited to the quantity admitted.
    authority: UCC § 2-201(3)(b)
  - id: contracts-sales-formation-signed-changes-only
    kind: tf
    prompt: >-
      Under the UCC, a signed agreement between merchants may validly require that any modification
      be in a signed writing.
    answer: true
    explanation: >-
      Article 2 enforces a clause that bars oral modification. An attempted oral change may still
      operate as a waiver.
    authority: UCC § 2-209(2), (4)
  - id: contracts-sales-formation-heater-install
    kind: mcq
    prompt: >-
      A homeowner pays $2,000 for a water heater, of which $150 is for installation. The heater
      is defective. Under the majority approach, which law governs the claim?
    options:
      - Article 2, because the deal was mainly for goods
      - The common law, because the buyer is a consumer
      - The common law, because the deal included a service
      - Article 9, because it is a fixture
    answer: Article 2, because the deal was mainly for goods
    explanation: >-
      Most courts classify a mixed contract by its predominant purpose, which here was the heater.
      A minor service component does not take the sale out of Article 2.
    authority: UCC § 2-102; predominant purpose test
  - id: contracts-sales-formation-six-month-promise
    kind: mcq
    prompt: >-
      A wholesaler's signed letter offers tile at a set price and promises to hold the offer open
      for six months. The buyer pays nothing for the promise and does not rely on it. For how
      long is the offer irrevocable?
    options:
      - It is revocable at once
      - Three months
      - Ten days
      - Six months
    answer: Three months
    explanation: >-
      A merchant's signed assurance is binding without consideration, but for no more than three
      months. Holding the offer open for the full six months would require consideration.
    authority: UCC § 2-205
  - id: contracts-sales-formation-price-left-open
    kind: mcq
    prompt: >-
      Two businesses intend to be bound to a sale of 500 crates but say nothing about price. Under
      the UCC, what is the price?
    options:
      - None, because no contract has formed
      - A reasonable price at the time for delivery
      - The lowest price quoted by any competitor
      - The seller's list price on the day of signing
    answer: A reasonable price at the time for delivery
    explanation: >-
      An open price does not defeat a sale if the parties meant to be bound. The UCC supplies
      a reasonable price as of delivery, not as of signing.
    authority: UCC § 2-305(1)
  - id: contracts-sales-formation-added-interest-term
    kind: mcq
    prompt: >-
      A merchant's acknowledgment accepts a merchant buyer's order and adds a customary, reasonable
      interest charge on overdue invoices. The order did not limit acceptance to its terms, and
      the buyer does not object. What is the result?
    options:
      - A contract forms without the interest term
      - No contract forms until the buyer signs
      - The acknowledgment is a counteroffer
      - A contract forms, and it includes the interest term
    answer: A contract forms, and it includes the interest term
    explanation: >-
      Between merchants, an additional term becomes part of the contract unless the offer forbids
      it, it materially alters the deal or the offeror objects. A customary interest charge is
      not a material alteration.
    authority: UCC § 2-207(2)
  - id: contracts-sales-formation-added-disclaimer
    kind: mcq
    prompt: >-
      A merchant seller's form definitely accepts a merchant buyer's order but adds a clause disclaiming
      all warranties. The buyer says nothing. Under the UCC, what is the most likely result?
    options:
      - A contract forms and includes the clause
      - No contract forms, as the buyer did not reply
      - A contract forms without the clause
      - No contract forms, as the forms do not match
    answer: A contract forms without the clause
    explanation: >-
      The acceptance is effective, but a disclaimer of standard warranties materially alters the
      deal and needs the buyer's actual assent. The mismatch would have prevented a contract only
      under the common-law mirror image rule.
    authority: UCC § 2-207(1), (2)(b)
  - id: contracts-sales-formation-performed-anyway
    kind: mcq
    prompt: >-
      A seller's reply is expressly conditional on the buyer's assent to new terms. The buyer
      never assents, but the seller ships and the buyer pays. Under the UCC, what are the contract's
      terms?
    options:
      - Those on which the forms agree, plus the UCC's default terms
      - Those that a court finds fairest to the buyer
      - Those in the buyer's form, which was sent first
      - Those in the seller's form, which was sent last
    answer: Those on which the forms agree, plus the UCC's default terms
    explanation: >-
      When the writings make no contract but conduct does, the terms are those common to both
      writings, supplemented by the UCC. This rejects the common-law result, under which the last
      form sent prevailed.
    authority: UCC § 2-207(3)
  - id: contracts-sales-formation-price-increase
    kind: mcq
    prompt: >-
      Facing a real rise in its costs, a seller asks in good faith to raise the price in a contract
      for goods. The buyer agrees in a signed writing and gets nothing in return. Is the change
      binding under the UCC?
    options:
      - No, unless performance had become impossible
      - Yes, because it needs no consideration
      - No, because of the preexisting duty rule
      - Yes, but only if both parties are merchants
    answer: Yes, because it needs no consideration
    explanation: >-
      A good-faith modification of a sales contract is binding without consideration, for merchants
      and nonmerchants alike. The preexisting duty rule belongs to the common law.
    authority: UCC § 2-209(1)
  - id: contracts-sales-formation-unanswered-confirmation
    kind: mcq
    prompt: >-
      Two merchants agree by phone on a $9,000 sale of lumber. The seller promptly sends a signed
      confirmation stating the quantity. The buyer reads it and says nothing for a month. Can
      the buyer rely on the statute of frauds?
    options:
      - Yes, because it signed nothing itself
      - No, because sales between merchants need no writing
      - Yes, because a confirmation binds only the party that sends it
      - No, because it did not object in writing within ten days
    answer: No, because it did not object in writing within ten days
    explanation: >-
      Between merchants, a confirmation that is good against the sender also binds a recipient
      who does not object in writing within ten days. The buyer loses only this defense; the seller
      must still prove the contract.
    authority: UCC § 2-201(2)
  - id: contracts-sales-formation-custom-signs
    kind: mcq
    prompt: >-
      A restaurant orally orders $3,000 worth of signs bearing its name and logo. When the signs
      are half made, it cancels and points out that nothing was signed. Is the contract enforceable
      under the UCC?
    options:
      - No, because the signs were not yet finished
      - No, because the restaurant made no payment
      - Yes, because the writing requirement starts at $5,000
      - Yes, because work began on custom goods that others would not buy
    answer: Yes, because work began on custom goods that others would not buy
    explanation: >-
      No writing is needed for specially manufactured goods that are unsuitable for sale to others,
      once the seller has made a substantial beginning. The goods need not be finished.
    authority: UCC § 2-201(3)(a)
  - id: contracts-sales-formation-partial-delivery
    kind: mcq
    prompt: >-
      Under an oral contract for 100 chairs at $50 each, the seller delivers 30 and the buyer
      accepts them. The buyer pays nothing and denies any contract. If no other exception applies,
      for how many chairs is it enforceable?
    options:
      - '100'
      - '10'
      - '30'
      - None
    answer: '30'
    explanation: >-
      An oral contract is enforceable for goods that have been received and accepted or paid for.
      Part performance validates only that part, not the whole order.
    authority: UCC § 2-201(3)(c)
  - id: contracts-sales-formation-memo-contents
    kind: mcq
    prompt: >-
      A signed memo shows that a contract for goods was made. Under the UCC statute of frauds,
      which term must also appear in it?
    options:
      - The quantity
      - The price
      - The delivery date
      - The payment terms
    answer: The quantity
    explanation: >-
      A writing may omit or misstate other terms, but the contract is not enforceable beyond the
      quantity shown. Even the price may be proved by other evidence.
    authority: UCC § 2-201(1)
  - id: contracts-sales-formation-sudden-demand
    kind: mcq
    prompt: >-
      A bakery has agreed to buy all the flour it needs from one mill and normally takes two tons
      a month. When prices soar, it orders 40 tons in order to resell them. Must the mill fill
      the order?
    options:
      - Yes, because the buyer alone decides what it requires
      - Yes, because the mill assumed the market risk
      - No, because the amount is far out of line with past needs
      - No, because a contract with no fixed quantity is illusory
    answer: No, because the amount is far out of line with past needs
    explanation: >-
      A buyer may demand only its good-faith requirements, and not a quantity unreasonably disproportionate
      to an estimate or to its normal needs. That limit is also why such a contract is not illusory.
    authority: UCC § 2-306(1)
  - id: contracts-sales-formation-substitute-model
    kind: mcq
    prompt: >-
      A buyer orders 50 model A lamps for prompt shipment. Without accepting first, the seller
      ships model B with a notice that it is out of model A and offers these only as an accommodation.
      What is the shipment?
    options:
      - An acceptance and a breach
      - A firm offer
      - An acceptance with no breach
      - A counteroffer
    answer: A counteroffer
    explanation: >-
      Shipping nonconforming goods with timely notice of accommodation is not an acceptance, so
      the buyer may take or refuse them. Without the notice, the shipment would have been both
      an acceptance and a breach.
    authority: UCC § 2-206(1)(b)
  - id: contracts-sales-formation-where-to-deliver
    kind: mcq
    prompt: >-
      A contract for goods from a dealer's stock says nothing about delivery, and no custom or
      past dealing applies. Under the UCC, where is delivery to take place?
    options:
      - At the seller's place of business
      - At a place that the buyer names
      - At the nearest common carrier's terminal
      - At the buyer's place of business
    answer: At the seller's place of business
    explanation: >-
      The default place for delivery is the seller's place of business, so the buyer must pick
      the goods up. A buyer who wants them brought to its own door must bargain for that.
    authority: UCC § 2-308(a)
  - id: contracts-sales-formation-conflicting-sources
    kind: mcq
    prompt: >-
      Under the UCC, which source controls when the evidence of a contract's meaning cannot be
      reconciled?
    options:
      - The usage of trade
      - The course of dealing
      - The express terms
      - The course of performance
    answer: The express terms
    explanation: >-
      Express terms prevail, followed in order by course of performance, course of dealing and
      usage of trade. Courts first try to read them all as consistent.
    authority: UCC § 1-303(e)
  - id: contracts-sales-formation-rented-forklift
    kind: mcq
    prompt: >-
      A warehouse rents a forklift for six months and must return it at the end. Which article
      of the UCC governs the transaction?
    options:
      - Article 3
      - Article 2A
      - Article 7
      - Article 2
    answer: Article 2A
    explanation: >-
      Article 2A governs leases of goods. Article 2 governs sales, in which title passes to the
      buyer for a price.
    authority: UCC §§ 2A-102, 2-106(1)
