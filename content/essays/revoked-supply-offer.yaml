id: revoked-supply-offer
areaId: contracts
title: A supplier withdraws its offer
order: 4
isPremium: true
timeLimitMin: 90
task: >-
  The firm represents Larkspur Bakery. Write an office memorandum on whether the bakery has a
  contract with Stonewheel Mill and, if so, what it can recover. Assume that any requirement of
  a writing is satisfied.


  The State of Tamarack and its authorities are fictional. Use only the materials provided, and
  write no more than 700 words.
facts: >-
  Today is March 9, 2026. Larkspur Bakery is a wholesale bakery that has bought flour from
  several mills for 12 years. Stonewheel Mill grinds and sells flour to commercial customers.
  The two had never done business before their owners met at a trade show in January.


  On February 2, 2026, the mill's owner sent the bakery a letter, signed by hand, that said: "We
  offer you 2,000 fifty-pound bags of our No. 1 bread flour at $18 a bag, delivered to your
  plant on March 16. We will hold this offer open through February 27." The bakery paid nothing
  for that promise.


  On February 9, the bakery's owner sent an email: "We are still considering your offer. Would
  you be able to split the delivery into two loads?" The mill did not reply.


  Wheat prices rose sharply the next week. On February 17, the mill's owner telephoned and said,
  "I have to withdraw the offer. I can't sell at that price anymore." The bakery's owner
  objected. On February 20, she had a signed letter delivered to the mill by hand. It said: "We
  accept your offer of February 2 on all of its terms." On February 23, the mill wrote back that
  there was no contract and that it would deliver nothing.


  On February 25, after calling three suppliers, the bakery ordered 2,000 bags of the same grade
  of flour from Prairie Gold Milling at $22 a bag, the lowest price quoted. Prairie Gold charged
  another $600 for delivery. The flour has arrived and been paid for, and the bakery lost no
  production or sales.


  The bakery's owner says that she lost sleep over the dispute and wants the mill "taught a
  lesson" with punitive damages. She also mentions that the bakery won a regional award for its
  sourdough last year.
authorities:
  - title: Tamarack Sales Code §§ 21 and 64 (fictional)
    text: >-
      Section 21. A merchant's signed, written offer to buy or sell goods that promises to
      remain open for a stated time of up to 90 days cannot be revoked during that time, even if
      nothing was paid for the promise. A merchant is a person who regularly deals in goods of
      the kind.


      Section 64. When a seller refuses to perform, the buyer may, in good faith and without
      unreasonable delay, make a reasonable purchase of substitute goods. The buyer may recover
      the amount by which their price exceeds the contract price, plus added expenses of
      transportation. Damages for emotional distress and punitive damages are not available.
  - title: Ironwood Fence v. Delta Wire (fictional Tamarack Supreme Court 2015)
    text: >-
      A seller made a firm offer under section 21. The buyer replied, "Your price is too high.
      We will take the wire only at ten percent less." The seller sold the wire elsewhere, and
      the buyer then tried to accept. We hold for the seller. A rejection or counteroffer on
      which the seller relies ends even a firm offer. A mere inquiry about different terms,
      which shows that the offer is still under consideration, is neither a rejection nor a
      counteroffer.
  - title: >-
      Crestview Hotel v. Brightway Painting (fictional Tamarack Court of Appeals 2021)
    text: >-
      A painter promised in writing to keep its offer to paint a hotel open for a month but
      withdrew it after a week. The revocation was effective. This was an offer of services, and
      under the common law a promise to hold an offer open binds the offeror only if something
      is given for it.
modelAnswer: >-
  MEMORANDUM


  To: Supervising attorney


  From: Paralegal


  Date: March 9, 2026


  Re: Larkspur Bakery's claim against Stonewheel Mill


  QUESTIONS PRESENTED


  Did the bakery form a contract by accepting the mill's written offer within the stated time
  but after the mill tried to withdraw it? If so, what can the bakery recover?


  BRIEF ANSWERS


  Yes. The offer was irrevocable through February 27, and the bakery accepted it on February 20.
  The bakery can probably recover $8,600.


  FACTS


  On February 2, 2026, the mill offered in a signed letter to sell 2,000 bags of flour at $18 a
  bag, delivered. It promised to hold the offer open through February 27. On February 9, the
  bakery wrote that it was still considering the offer and asked whether delivery could be
  split. The mill tried to withdraw on February 17, and the bakery accepted on February 20. The
  mill refused on February 23 to deliver. Two days later, the bakery ordered the same grade
  elsewhere at $22 a bag, plus $600 for delivery.


  DISCUSSION


  The mill could not revoke its offer. A merchant's signed, written offer to sell goods is
  irrevocable during a stated period of up to 90 days, even without payment. Tamarack Sales Code
  § 21. The mill is a merchant because it regularly sells flour. Its signed letter promised to
  keep the offer open for 25 days. The February 17 telephone call therefore had no effect.


  The mill may cite Crestview Hotel v. Brightway Painting, which allowed a revocation because
  nothing had been given to keep the offer open. That case applied the common law to services. A
  sale of flour is a sale of goods, so section 21 governs.


  The bakery's email did not end the offer. Under Ironwood Fence v. Delta Wire, a counteroffer
  on which the seller relies ends a firm offer, but a mere inquiry does not. The buyer there
  refused the price and insisted on a lower one. The bakery, by contrast, said that it was
  "still considering" the offer and only asked about two loads. Nothing suggests that the mill
  relied on the email; it gave price as its reason for withdrawing. The offer thus remained
  open, and the unconditional acceptance on February 20 formed a contract. The mill breached
  that contract by refusing to deliver.


  The bakery can recover its added cost. A buyer that promptly makes a reasonable substitute
  purchase in good faith recovers the price difference and added transportation expenses. § 64.
  The bakery acted within two days, bought the same grade and took the lowest of three
  quotations. The difference of $4 a bag on 2,000 bags is $8,000. Because the mill's price
  included delivery, the $600 charge is an added expense, which brings the total to $8,600.
  Section 64 bars both emotional distress damages and punitive damages.


  CONCLUSION


  The bakery has an enforceable contract and a strong claim for $8,600. I recommend that we
  collect the three quotations and the Prairie Gold invoice and prepare a demand for that
  amount.
rubric:
  analysis:
    - >-
      Applies each requirement of § 21 to find the offer irrevocable, and distinguishes
      Crestview as a case about services.
    - >-
      Uses Ironwood to explain that the February 9 email was an inquiry, so the February 20
      acceptance formed a contract.
    - >-
      Finds the substitute purchase prompt and reasonable, and calculates $8,000 plus $600, or
      $8,600.
    - States that § 64 allows neither punitive damages nor damages for distress.
  organization:
    - A heading names the recipient, the writer and the subject.
    - >-
      The question and a brief answer come before the discussion, and a conclusion closes it.
    - Each rule is stated, with its source, before it is applied to the facts.
    - Whether a contract was formed is settled before damages are discussed.
  grammar:
    - >-
      Apart from headings and a short yes or no, there is no fragment, run-on or comma splice.
    - Subjects and verbs agree, and each pronoun has one clear antecedent.
    - Past events are in the past tense, and rules now in force are in the present tense.
    - A careful proofreading finds no more than two errors of spelling or punctuation.
  concision:
    - The response is no longer than 700 words.
    - >-
      No sentence runs past 40 words, and none uses filler such as "it should be noted that."
    - The trade show and the sourdough award are left out.
    - The damages calculation is worked through only once.
