id: contracts-sales-performance
areaId: contracts
title: 'UCC sales: warranties and remedies'
order: 9
isPremium: true
keyRules:
  - >-
    In a single-delivery sale, a buyer may reject goods that fail in any respect to conform, subject
    to the seller's right to cure.
  - >-
    Risk of loss passes at the carrier in a shipment contract and on tender at the named place
    in a destination contract.
  - >-
    A merchant impliedly warrants that goods of the kind it sells are fit for their ordinary purposes,
    unless it properly disclaims that warranty.
  - >-
    A buyer who has accepted goods must give notice of a breach within a reasonable time or lose
    every remedy.
  - >-
    An injured buyer may buy substitutes, and an injured seller may resell, and each may recover
    the difference from the contract price.
items:
  - id: contracts-sales-performance-perfect-tender
    kind: term
    prompt: Perfect tender rule
    answer: >-
      The principle that a buyer may reject a delivery that deviates from the contract in any
      way.
    explanation: It is stricter than the common law's substantial performance standard.
    authority: UCC § 2-601
  - id: contracts-sales-performance-cure
    kind: term
    prompt: Cure
    answer: A seller's correction of a rejected delivery by repair or replacement.
    explanation: The seller must give the buyer timely notice of its intent to do so.
    authority: UCC § 2-508
  - id: contracts-sales-performance-cover
    kind: term
    prompt: Cover
    answer: >-
      A buyer's reasonable, good-faith purchase of substitute goods after the seller's breach.
    explanation: It is optional, but skipping it can limit consequential damages.
    authority: UCC § 2-712
  - id: contracts-sales-performance-express-warranty
    kind: term
    prompt: Express warranty
    answer: >-
      A guarantee created by a seller's statement of fact, description or sample that is part
      of the bargain.
    explanation: It arises without words such as "guarantee," but not from mere sales talk.
    authority: UCC § 2-313
  - id: contracts-sales-performance-merchantability
    kind: term
    prompt: Warranty of merchantability
    answer: A dealer's implied promise that goods are fit for their ordinary uses.
    explanation: It promises goods of fair, average quality and not perfect ones.
    authority: UCC § 2-314
  - id: contracts-sales-performance-fitness
    kind: term
    prompt: Warranty of fitness
    answer: >-
      An implied promise that goods suit the buyer's particular purpose when the buyer relies
      on the seller to choose.
    explanation: The seller must have reason to know of both the purpose and the reliance.
    authority: UCC § 2-315
  - id: contracts-sales-performance-shipment
    kind: term
    prompt: Shipment contract
    answer: A sale in which the seller completes delivery by handing the goods to a carrier.
    explanation: It is presumed when goods are to be sent and the contract says no more.
    authority: UCC § 2-504
  - id: contracts-sales-performance-destination
    kind: term
    prompt: Destination contract
    answer: >-
      A sale in which the seller must get the goods to a named place and tender them there.
    explanation: The term "FOB" followed by the buyer's city creates one.
    authority: UCC §§ 2-319(1)(b), 2-503(3)
  - id: contracts-sales-performance-revocation-of-acceptance
    kind: term
    prompt: Revocation of acceptance
    answer: >-
      A buyer's return of goods already taken, because of a defect that substantially impairs
      their value.
    explanation: It is harder to justify than a rejection made at delivery.
    authority: UCC § 2-608
  - id: contracts-sales-performance-lost-volume
    kind: term
    prompt: Lost volume seller
    answer: A dealer who could have made both the breached sale and the later resale.
    explanation: >-
      Reselling the item does not make this party whole, since it would have had two sales.
    authority: UCC § 2-708(2)
  - id: contracts-sales-performance-casual-seller
    kind: tf
    prompt: >-
      A teacher who sells her used lawn mower at a yard sale makes an implied warranty of merchantability.
    answer: false
    explanation: >-
      That warranty arises only when the seller is a merchant in goods of that kind. A casual
      seller can still make an express warranty.
    authority: UCC § 2-314(1)
  - id: contracts-sales-performance-title-warranty
    kind: tf
    prompt: >-
      A seller of goods ordinarily warrants good title even if the contract says nothing about
      it.
    answer: true
    explanation: >-
      The warranty of title arises automatically and includes freedom from liens unknown to the
      buyer. It is excluded only by specific language or by circumstances that warn the buyer.
    authority: UCC § 2-312
  - id: contracts-sales-performance-purchase-from-thief
    kind: tf
    prompt: >-
      A person who buys stolen goods from a thief, in good faith and for value, gets good title
      against the owner.
    answer: false
    explanation: >-
      A thief has no title and can pass none. A good-faith purchaser does get good title from
      someone with voidable title, such as a buyer who paid with a bad check.
    authority: UCC § 2-403(1)
  - id: contracts-sales-performance-injury-limit
    kind: tf
    prompt: >-
      A clause limiting consequential damages for personal injury caused by consumer goods is
      presumed unconscionable.
    answer: true
    explanation: >-
      The UCC treats such a limit as prima facie unconscionable. A limit on purely commercial
      loss carries no such presumption.
    authority: UCC § 2-719(3)
  - id: contracts-sales-performance-all-or-nothing
    kind: tf
    prompt: >-
      A buyer who receives a partly nonconforming delivery must either accept all of it or reject
      all of it.
    answer: false
    explanation: >-
      The buyer may also accept any commercial units and reject the rest. The buyer pays at the
      contract rate for the units kept.
    authority: UCC §§ 2-601, 2-607(1)
  - id: contracts-sales-performance-truck-crash
    kind: mcq
    prompt: >-
      A Denver seller sells goods to a Miami buyer "FOB Denver" and properly ships conforming
      goods by carrier. They are destroyed on the way. Who bears the loss as between the two?
    options:
      - The buyer, because risk passed on delivery to the carrier
      - The seller, because it chose the carrier
      - The seller, because the goods never reached Miami
      - The buyer, because risk passed when the deal was signed
    answer: The buyer, because risk passed on delivery to the carrier
    explanation: >-
      FOB the seller's city makes a shipment contract, so the risk passes when the goods are duly
      delivered to the carrier. The seller would bear the loss in transit under "FOB Miami."
    authority: UCC §§ 2-319(1)(a), 2-509(1)(a)
  - id: contracts-sales-performance-showroom-fire
    kind: mcq
    prompt: >-
      A customer pays a furniture store for a sofa and arranges to pick it up on Saturday. On
      Friday, an accidental fire at the store destroys it. Who bears the loss?
    options:
      - The customer, because title had already passed
      - The customer, who had already paid for it in full
      - The store, until the customer receives it
      - Both equally, because neither was at fault
    answer: The store, until the customer receives it
    explanation: >-
      When the seller is a merchant and no carrier or bailee is involved, risk passes only on
      the buyer's receipt. Neither payment nor title decides the question.
    authority: UCC § 2-509(3)
  - id: contracts-sales-performance-early-wrong-color
    kind: mcq
    prompt: >-
      Goods are due by June 30. The seller delivers the wrong color on June 10, and the buyer
      rejects them. The seller at once says that it will deliver the right color by June 25. May
      the buyer refuse that delivery?
    options:
      - No, because the time for performance has not expired
      - No, because color is too minor a defect to justify rejection
      - Yes, because the first tender was not perfect
      - Yes, because a seller gets only one tender
    answer: No, because the time for performance has not expired
    explanation: >-
      A seller who gives timely notice may cure within the contract time. The buyer was entitled
      to reject the first delivery, but that rejection did not end the contract.
    authority: UCC § 2-508(1)
  - id: contracts-sales-performance-monthly-deliveries
    kind: mcq
    prompt: >-
      A contract calls for 12 monthly deliveries of boxes. In the third delivery, a few boxes
      are slightly scuffed but usable, and the seller offers a credit. What may the buyer do?
    options:
      - Reject that delivery under the perfect tender rule
      - Keep the delivery and pay nothing for it
      - Keep the delivery and claim an allowance for the defect
      - Cancel all of the remaining deliveries
    answer: Keep the delivery and claim an allowance for the defect
    explanation: >-
      Under an installment contract, a buyer may reject a delivery only if a defect substantially
      impairs its value and cannot be cured. The perfect tender rule does not apply.
    authority: UCC § 2-612
  - id: contracts-sales-performance-freezer-paint
    kind: mcq
    prompt: >-
      A buyer tells a store clerk that she needs a paint for the inside of a commercial freezer
      and asks him to choose. The paint he picks is good for normal use but peels in the cold.
      He made no statement about it. Which warranty was breached?
    options:
      - An express warranty by description
      - Merchantability
      - Title
      - Fitness for a particular purpose
    answer: Fitness for a particular purpose
    explanation: >-
      The seller knew of a special purpose and that the buyer was relying on its judgment. The
      paint was merchantable, because it was fit for ordinary uses.
    authority: UCC § 2-315
  - id: contracts-sales-performance-sold-as-is
    kind: mcq
    prompt: >-
      A dealer's contract says that a tractor "has a new engine" and also, conspicuously, that
      it is sold "as is." The engine proves to be ten years old. Under the UCC, which claim survives?
    options:
      - Breach of express warranty
      - Breach of the warranty of fitness
      - No claim of any kind
      - Breach of the warranty of merchantability
    answer: Breach of express warranty
    explanation: >-
      "As is" excludes the implied warranties of quality. It does not cancel the seller's own
      statement of fact, because a disclaimer that conflicts with an express warranty is inoperative.
    authority: UCC § 2-316(1), (3)(a)
  - id: contracts-sales-performance-drafting-disclaimer
    kind: mcq
    prompt: >-
      A paralegal is drafting a written disclaimer of the implied warranty of merchantability
      and is not using language such as "as is." What does the UCC require?
    options:
      - It must be separately signed or initialed by the buyer
      - It must be conspicuous and mention merchantability
      - It must list each defect that is known to the seller
      - It must appear on the first page
    answer: It must be conspicuous and mention merchantability
    explanation: >-
      A written disclaimer of this warranty must use the word and be presented so that a reasonable
      person would notice it. The UCC does not require a separate signature.
    authority: UCC § 2-316(2)
  - id: contracts-sales-performance-substitute-steel
    kind: mcq
    prompt: >-
      A seller fails to deliver steel priced at $20,000. The buyer, who has paid nothing, promptly
      and reasonably buys the same steel for $23,000 and pays a $400 broker's fee to find it.
      What may the buyer recover?
    options:
      - $23,400
      - $23,000
      - $3,400
      - $3,000
    answer: $3,400
    explanation: >-
      The buyer recovers the cover price minus the contract price, plus incidental damages. The
      $3,000 difference alone would leave out the broker's fee.
    authority: UCC §§ 2-712(2), 2-715(1)
  - id: contracts-sales-performance-kept-machine
    kind: mcq
    prompt: >-
      A buyer keeps a machine bought for $10,000 and gives timely notice of a defect. As warranted
      it would have been worth $12,000, but as delivered it is worth $7,000. What are the buyer's
      basic warranty damages?
    options:
      - $5,000
      - $10,000
      - $3,000
      - $2,000
    answer: $5,000
    explanation: >-
      The measure is the value as warranted minus the value as accepted. Using the price in place
      of the warranted value gives $3,000 and would deny the buyer the benefit of a good bargain.
    authority: UCC § 2-714(2)
  - id: contracts-sales-performance-silent-buyer
    kind: mcq
    prompt: >-
      A business accepts a shipment of fabric and finds a defect a week later. It says nothing
      to the seller for two years and then sues for breach of warranty. What is the seller's best
      defense?
    options:
      - Acceptance waives every warranty claim
      - The buyer did not return the fabric
      - The buyer did not give notice within a reasonable time
      - The UCC's limitations period has run
    answer: The buyer did not give notice within a reasonable time
    explanation: >-
      A buyer who has accepted goods must notify the seller within a reasonable time after discovering
      a breach or be barred from any remedy. Acceptance alone does not waive damages, and the
      limitations period is longer than two years.
    authority: UCC § 2-607(3)(a)
  - id: contracts-sales-performance-time-to-sue
    kind: mcq
    prompt: >-
      Unless the parties have shortened it, how long is the limitations period for breach of a
      sales contract under the uniform text of Article 2?
    options:
      - Six years
      - Four years
      - Three years
      - One year
    answer: Four years
    explanation: >-
      Suit must be brought within four years after the claim accrues, which for a warranty is
      usually at tender of delivery. One year is the shortest period to which the parties may
      agree.
    authority: UCC § 2-725
  - id: contracts-sales-performance-repair-shop-sale
    kind: mcq
    prompt: >-
      An owner leaves a watch for repair with a jeweler who also sells used watches. The jeweler
      sells it in the ordinary course of business to a customer who knows nothing of the owner.
      Who is entitled to the watch?
    options:
      - The owner, because the jeweler had no title
      - The owner, because she did not authorize a sale
      - The customer, because the owner entrusted it to a dealer
      - The customer, but only after paying the owner its full value
    answer: The customer, because the owner entrusted it to a dealer
    explanation: >-
      Entrusting goods to a merchant who deals in that kind gives the merchant power to pass the
      owner's rights to a buyer in ordinary course. The lack of permission gives the owner a claim
      only against the jeweler.
    authority: UCC § 2-403(2)
  - id: contracts-sales-performance-worrying-reports
    kind: mcq
    prompt: >-
      A seller has reliable reports that a credit buyer has stopped paying its suppliers. It demands
      adequate assurance in writing and hears nothing for 35 days. What may the seller do?
    options:
      - Treat the contract as repudiated
      - Cancel only after sending a second demand
      - Ship the goods and add a charge for the risk
      - Nothing until the buyer misses a payment
    answer: Treat the contract as repudiated
    explanation: >-
      A party with reasonable grounds for insecurity may demand assurance and suspend its own
      performance. Failure to respond within a reasonable time, at most 30 days, is a repudiation,
      so no missed payment is needed.
    authority: UCC § 2-609
  - id: contracts-sales-performance-resold-goods
    kind: mcq
    prompt: >-
      A buyer wrongfully refuses a one-of-a-kind used press priced at $15,000. After notice, the
      seller reasonably resells it for $12,000 and incurs $500 in extra storage costs. What may
      the seller recover?
    options:
      - $15,500
      - $15,000
      - $3,000
      - $3,500
    answer: $3,500
    explanation: >-
      The seller recovers the contract price minus the resale price, plus incidental damages.
      The full price is available mainly when the buyer accepted the goods or they cannot reasonably
      be resold.
    authority: UCC §§ 2-706(1), 2-710
  - id: contracts-sales-performance-home-trial
    kind: mcq
    prompt: >-
      A consumer takes home a treadmill under a "sale on approval" with a 14-day trial. On the
      third day, before she has decided, a flood destroys it through no fault of hers. Who bears
      the loss?
    options:
      - The consumer, because trying it was an acceptance
      - Both, in equal shares
      - The consumer, because she had possession
      - The seller, because she had not accepted it
    answer: The seller, because she had not accepted it
    explanation: >-
      In a sale on approval, risk and title stay with the seller until the buyer accepts. Use
      that is consistent with the trial is not acceptance.
    authority: UCC § 2-327(1)
  - id: contracts-sales-performance-written-consumer-warranty
    kind: mcq
    prompt: >-
      What does the federal Magnuson-Moss Warranty Act forbid a supplier to do when it gives a
      written warranty on a consumer product?
    options:
      - Label the written warranty as "limited"
      - Sell a service contract too
      - Offer repair before a refund
      - Disclaim the implied warranties
    answer: Disclaim the implied warranties
    explanation: >-
      A supplier that gives a written warranty may not disclaim implied warranties, although a
      limited warranty may restrict their duration. Limited warranties are allowed if they are
      labeled as such.
    authority: 15 U.S.C. §§ 2303(a), 2308
