id: real-estate-sales
areaId: real-estate
title: Sales, title and closing
order: 3
isPremium: true
keyRules:
  - >-
    A contract to sell land must be in a writing signed by the party against whom it is enforced.
  - >-
    Unless the contract says otherwise, the seller must deliver marketable title at closing.
  - >-
    In most states a home seller must disclose known material defects that a buyer cannot readily
    see.
  - >-
    Title insurance covers existing title defects that the policy does not except, and a lender's
    policy protects only the lender.
  - >-
    For most home loans, the borrower must receive the Closing Disclosure at least three business
    days before consummation.
items:
  - id: real-estate-sales-earnest-money
    kind: term
    prompt: Earnest money
    answer: A buyer's deposit, made with the contract to show a serious intent to close.
    explanation: It is credited toward the price if the sale closes.
    authority: Standard real estate practice
  - id: real-estate-sales-escrow
    kind: term
    prompt: Escrow
    answer: >-
      An arrangement in which a neutral party holds funds or documents until conditions are met.
    explanation: It lets each side perform without having to trust the other to go next.
    authority: Standard real estate practice
  - id: real-estate-sales-contingency
    kind: term
    prompt: Contingency
    answer: A contract clause that lets a party withdraw if a stated event does not occur.
    explanation: Financing, inspection and appraisal clauses are the most common.
    authority: Standard real estate practice
  - id: real-estate-sales-marketable-title
    kind: term
    prompt: Marketable title
    answer: >-
      Ownership free enough from doubt and risk of litigation that a prudent buyer would accept
      it.
    explanation: It need not be perfect.
    authority: Common law, majority rule
  - id: real-estate-sales-abstract-of-title
    kind: term
    prompt: Abstract of title
    answer: A chronological summary of the recorded documents that affect a parcel.
    explanation: It reports what the records show and insures nothing.
    authority: Standard title practice
  - id: real-estate-sales-title-commitment
    kind: term
    prompt: Title commitment
    answer: >-
      An insurer's promise to issue a policy on a parcel, subject to listed requirements and exceptions.
    explanation: A paralegal reviews it before closing to see what must be cleared.
    authority: Standard title practice
  - id: real-estate-sales-quiet-title-action
    kind: term
    prompt: Quiet title action
    answer: A lawsuit to decide competing claims to the ownership of land.
    explanation: It is used to remove a cloud that no one will release voluntarily.
    authority: State quiet title statutes
  - id: real-estate-sales-proration
    kind: term
    prompt: Proration
    answer: >-
      The division of ongoing costs, such as taxes, between buyer and seller as of closing.
    explanation: Each side bears the cost for its own days of ownership.
    authority: Standard closing practice
  - id: real-estate-sales-equitable-conversion
    kind: term
    prompt: Equitable conversion
    answer: >-
      The doctrine that treats a buyer as the land's real owner once an enforceable contract is
      signed.
    explanation: The seller keeps legal title as security for the price.
    authority: Common law, majority rule
  - id: real-estate-sales-encroachment
    kind: term
    prompt: Encroachment
    answer: A structure that intrudes onto a neighbor's land.
    explanation: A survey reveals it, while a search of the records usually does not.
    authority: Common law of property
  - id: real-estate-sales-lender-policy
    kind: tf
    prompt: A lender's title insurance policy also protects the buyer's equity in the home.
    answer: false
    explanation: >-
      It insures only the lender's lien, up to the loan balance. The buyer needs a separate owner's
      policy.
    authority: Standard title insurance practice
  - id: real-estate-sales-single-premium
    kind: tf
    prompt: An owner's title insurance policy is paid for with a single premium.
    answer: true
    explanation: >-
      The premium is paid once, normally at closing. Unlike hazard insurance, the policy is not
      renewed each year.
    authority: Standard title insurance practice
  - id: real-estate-sales-zoning-and-title
    kind: tf
    prompt: Ordinary zoning restrictions on a parcel make its title unmarketable.
    answer: false
    explanation: >-
      The mere existence of zoning is not a title defect. An existing violation of the ordinance
      can be, because it invites litigation.
    authority: Common law, majority rule
  - id: real-estate-sales-lead-paint
    kind: tf
    prompt: >-
      Federal law requires the seller of most housing built before 1978 to disclose known lead-based
      paint hazards.
    answer: true
    explanation: >-
      The seller must also supply an information pamphlet and allow time for an inspection. The
      law does not require removing the paint.
    authority: 42 U.S.C. § 4852d
  - id: real-estate-sales-payoff-from-proceeds
    kind: tf
    prompt: >-
      A seller may satisfy the duty to deliver clear title by paying off a mortgage from the sale
      proceeds at closing.
    answer: true
    explanation: >-
      Title need only be marketable at closing. A buyer cannot withdraw earlier merely because
      a mortgage is still on record.
    authority: Common law, majority rule
  - id: real-estate-sales-matching-an-offer
    kind: mcq
    prompt: >-
      An owner agrees in a signed contract that, if she ever decides to accept an offer for her
      lot, her neighbor may buy it on the same terms. What does the neighbor hold?
    options:
      - A contract for deed
      - A right of first refusal
      - An exclusive agency listing
      - An option to purchase
    answer: A right of first refusal
    explanation: >-
      A right of first refusal can be used only when the owner chooses to sell. An option would
      let the neighbor compel a sale whether or not the owner wanted one.
    authority: Common law, majority rule
  - id: real-estate-sales-new-house-defect
    kind: mcq
    prompt: >-
      A buyer moves into a new house bought from its builder. Within months, hidden faulty work
      causes the foundation to crack. The builder did not know of the flaw and made no promises
      about quality. In most states, what is the buyer's best claim?
    options:
      - Breach of the covenant of quiet enjoyment
      - Breach of the duty to deliver marketable title
      - Fraudulent concealment
      - Breach of an implied warranty
    answer: Breach of an implied warranty
    explanation: >-
      In most states, a builder who sells a new home impliedly warrants that it is habitable and
      built in a workmanlike way. Concealment requires knowledge of the defect, and promises about
      title do not cover physical condition.
    authority: Modern majority rule
  - id: real-estate-sales-seller-backs-out
    kind: mcq
    prompt: >-
      A buyer pays a $10,000 deposit on a $300,000 house. The seller, who has good title, refuses
      to close because the house is now worth $325,000. The buyer wants money and has no other
      loss. What may she recover in total?
    options:
      - $10,000
      - $25,000
      - $35,000
      - $325,000
    answer: $35,000
    explanation: >-
      She recovers her $10,000 deposit plus the $25,000 by which the market value exceeds the
      price. Some states limit a buyer to the deposit and expenses when a seller acting in good
      faith cannot deliver title, but this seller chose not to close.
    authority: Common law, majority rule
  - id: real-estate-sales-garage-location
    kind: mcq
    prompt: >-
      Before closing, a buyer wants to know whether the garage stands entirely within the lot
      lines. What should the paralegal order?
    options:
      - A title search
      - A home inspection
      - A survey
      - An appraisal
    answer: A survey
    explanation: >-
      A survey locates the boundaries and improvements on the ground. A title search covers recorded
      documents, which ordinarily do not show where a structure was built.
    authority: Real estate closing practice
  - id: real-estate-sales-foreign-seller
    kind: mcq
    prompt: >-
      A client is buying a U.S. office building from a nonresident alien, and no exemption applies.
      What does federal tax law require of the buyer?
    options:
      - Holding the deed until the seller files a tax return
      - Obtaining the IRS's approval of the contract
      - Paying a federal transfer tax on top of the price
      - Withholding part of the price and sending it to the IRS
    answer: Withholding part of the price and sending it to the IRS
    explanation: >-
      When a foreign person sells U.S. real property, the buyer must withhold a percentage of
      the amount realized toward the seller's income tax. The money comes out of the seller's
      proceeds and is not an added tax on the buyer.
    authority: 26 U.S.C. § 1445(a)
  - id: real-estate-sales-late-by-two-days
    kind: mcq
    prompt: >-
      A contract sets a June 1 closing and does not make time of the essence. The buyer is ready
      on June 3. In most states, may the seller cancel?
    options:
      - Yes, because any delay is a material breach
      - Yes, if the seller was ready on June 1
      - No, because the buyer has a reasonable time to close
      - No, because closing dates have no legal effect
    answer: No, because the buyer has a reasonable time to close
    explanation: >-
      Without such a clause or special circumstances, a short delay is not a material breach.
      The date still matters, as the seller may recover losses caused by the delay.
    authority: Common law, majority rule
  - id: real-estate-sales-title-claim-after-closing
    kind: mcq
    prompt: >-
      After accepting a quitclaim deed at closing, a buyer finds a title defect and sues on the
      contract's promise of marketable title. Which doctrine stands in the way?
    options:
      - Merger
      - Estoppel by deed
      - Laches
      - Subrogation
    answer: Merger
    explanation: >-
      Contract promises about title merge into the deed, leaving only the deed's covenants. Laches
      requires unreasonable delay, which these facts do not show.
    authority: Common law, majority rule
  - id: real-estate-sales-fire-before-closing
    kind: mcq
    prompt: >-
      A house burns, through no one's fault, after the contract is signed but before title or
      possession passes. Under the Uniform Vendor and Purchaser Risk Act, who bears the loss if
      the contract is silent?
    options:
      - The buyer
      - The buyer's lender
      - Both parties equally
      - The seller
    answer: The seller
    explanation: >-
      The Act keeps the risk on the seller until title or possession passes. Traditional equitable
      conversion would put it on the buyer.
    authority: Uniform Vendor and Purchaser Risk Act
  - id: real-estate-sales-tax-adjustment
    kind: mcq
    prompt: >-
      Annual property tax of $3,650 will be billed to the buyer at year's end. The seller owned
      the home for 100 days of the 365-day year. What entry belongs on the closing statement?
    options:
      - A $1,000 credit to the buyer
      - A $2,650 credit to the seller
      - A $1,000 credit to the seller
      - A $2,650 credit to the buyer
    answer: A $1,000 credit to the buyer
    explanation: >-
      The tax is $10 a day, so the seller's share is $1,000. The buyer will pay the whole bill
      and so receives the credit; the seller would be credited only for prepaid tax.
    authority: Standard closing practice
  - id: real-estate-sales-cash-to-close
    kind: mcq
    prompt: >-
      The price is $300,000. The buyer has paid a $5,000 deposit, is borrowing $240,000 and owes
      $6,000 in closing costs. How much must the buyer bring to closing?
    options:
      - $66,000
      - $71,000
      - $61,000
      - $55,000
    answer: $61,000
    explanation: >-
      The price plus costs is $306,000, less the loan and the deposit. A total of $66,000 forgets
      to credit the deposit.
    authority: Standard closing practice
  - id: real-estate-sales-disclosure-timing
    kind: mcq
    prompt: >-
      For a typical home purchase loan, when must the borrower receive the Closing Disclosure?
    options:
      - At least one day before recording
      - At least three business days before consummation
      - Within three business days after applying
      - At the closing table
    answer: At least three business days before consummation
    explanation: >-
      The waiting period gives the borrower time to review the final terms. The form due within
      three business days of the application is the Loan Estimate.
    authority: 12 C.F.R. § 1026.19(f)
  - id: real-estate-sales-referral-payment
    kind: mcq
    prompt: >-
      A title company pays a real estate agent $200 for each buyer with a federally related mortgage
      loan whom the agent refers. Which federal law forbids this?
    options:
      - The Equal Credit Opportunity Act
      - The Truth in Lending Act
      - The Fair Housing Act
      - The Real Estate Settlement Procedures Act
    answer: The Real Estate Settlement Procedures Act
    explanation: >-
      That Act bars giving or accepting anything of value for referring settlement business. The
      Truth in Lending Act concerns disclosure of credit terms.
    authority: 12 U.S.C. § 2607(a)
  - id: real-estate-sales-listed-exception
    kind: mcq
    prompt: >-
      An owner's title policy lists a recorded utility easement in Schedule B. The owner later
      finds that it prevents building a pool. What does the insurer owe?
    options:
      - The drop in the property's value
      - The cost of relocating the easement
      - Nothing, as the easement was excepted
      - A refund of the premium, with interest from closing
    answer: Nothing, as the easement was excepted
    explanation: >-
      Schedule B lists matters that the policy does not cover. Lost value would be payable for
      a covered defect that the policy failed to list.
    authority: Standard title insurance practice
  - id: real-estate-sales-owner-finds-buyer
    kind: mcq
    prompt: >-
      During the listing period, an owner finds a buyer with no help from any broker. Under which
      listing does the owner still owe a commission?
    options:
      - Exclusive right to sell
      - Open
      - Exclusive agency
      - Nonexclusive
    answer: Exclusive right to sell
    explanation: >-
      An exclusive right to sell earns the broker a commission no matter who finds the buyer.
      An exclusive agency shuts out other brokers but leaves the owner free to sell without paying.
    authority: Standard brokerage practice
  - id: real-estate-sales-changed-wiring
    kind: mcq
    prompt: >-
      On the morning of closing, a paralegal gets an email in the seller's name with new wiring
      instructions. What should the paralegal do before any money is sent?
    options:
      - Send half now and the rest once receipt is confirmed
      - Reply to the email and ask for confirmation
      - Confirm by calling a number already on file
      - Call the number in the email's signature
    answer: Confirm by calling a number already on file
    explanation: >-
      Last-minute changes are a common sign of wire fraud and must be verified through a known
      contact. A reply or a number in the email may reach the impostor.
    authority: Standard closing practice
  - id: real-estate-sales-installment-purchase
    kind: mcq
    prompt: >-
      A buyer takes possession under a contract for deed and will pay the seller monthly for 15
      years. Who holds legal title in the meantime?
    options:
      - The county recorder
      - The buyer
      - The seller
      - Both, as joint tenants
    answer: The seller
    explanation: >-
      In an installment land contract, the seller keeps legal title until the price is paid. The
      buyer has possession and equitable title.
    authority: Common law, majority rule
