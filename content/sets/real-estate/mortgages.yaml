id: real-estate-mortgages
areaId: real-estate
title: Mortgages and liens
order: 4
isPremium: true
keyRules:
  - >-
    The note is the borrower's promise to pay, and the mortgage or deed of trust makes the land
    security for it.
  - Liens generally rank in order of recording, but property tax liens come first.
  - >-
    A foreclosure sale wipes out properly notified junior interests and leaves senior ones in
    place.
  - >-
    A buyer who assumes a mortgage is personally liable for the debt, and one who takes subject
    to it is not.
  - >-
    Every state lets a borrower redeem before the foreclosure sale, and only some allow redemption
    afterward.
items:
  - id: real-estate-mortgages-mortgagor
    kind: term
    prompt: Mortgagor
    answer: The owner who pledges land as security for a debt.
    explanation: The borrower gives the mortgage, so the borrower takes the "-or" ending.
    authority: Law of mortgages
  - id: real-estate-mortgages-mortgagee
    kind: term
    prompt: Mortgagee
    answer: The lender that holds a security interest in a borrower's land.
    explanation: It may foreclose if the borrower defaults.
    authority: Law of mortgages
  - id: real-estate-mortgages-deed-of-trust
    kind: term
    prompt: Deed of trust
    answer: >-
      A security instrument that gives a third party title to land, with power to sell on default.
    explanation: Many states use it in place of a two-party mortgage.
    authority: Law of mortgages
  - id: real-estate-mortgages-acceleration-clause
    kind: term
    prompt: Acceleration clause
    answer: A loan term that makes the whole balance payable after a default.
    explanation: Without it, the lender could claim only the missed installments.
    authority: Law of mortgages
  - id: real-estate-mortgages-due-on-sale-clause
    kind: term
    prompt: Due-on-sale clause
    answer: A loan term that lets the lender demand full payment if the property is transferred.
    explanation: >-
      Federal law makes it generally enforceable, with exceptions for certain family transfers.
    authority: 12 U.S.C. § 1701j-3
  - id: real-estate-mortgages-equity-of-redemption
    kind: term
    prompt: Equity of redemption
    answer: >-
      A defaulting borrower's right to save the land by paying the debt before the foreclosure
      sale.
    explanation: Statutory redemption, where it exists, runs after the sale.
    authority: Law of mortgages
  - id: real-estate-mortgages-deficiency-judgment
    kind: term
    prompt: Deficiency judgment
    answer: A court award for the debt left unpaid after a foreclosure sale.
    explanation: Some states limit or bar it for home loans.
    authority: Law of mortgages
  - id: real-estate-mortgages-mechanics-lien
    kind: term
    prompt: Mechanic's lien
    answer: A statutory claim against land for unpaid labor or materials that improved it.
    explanation: Its notice and filing deadlines are short and strictly applied.
    authority: State construction lien statutes
  - id: real-estate-mortgages-amortization
    kind: term
    prompt: Amortization
    answer: >-
      The gradual repayment of a loan through scheduled installments of principal and interest.
    explanation: Early installments are mostly interest, and later ones mostly principal.
    authority: Standard lending practice
  - id: real-estate-mortgages-lis-pendens
    kind: term
    prompt: Lis pendens
    answer: A recorded notice that a lawsuit affecting a parcel's title is under way.
    explanation: Anyone who buys afterward is bound by the outcome.
    authority: State lis pendens statutes
  - id: real-estate-mortgages-lien-theory
    kind: tf
    prompt: >-
      In a lien-theory state, the lender holds legal title to mortgaged land until the loan is
      repaid.
    answer: false
    explanation: >-
      In lien-theory states, which are the majority, the borrower keeps title. It is in
      title-theory states that the lender holds title until the loan is repaid.
    authority: Law of mortgages, majority rule
  - id: real-estate-mortgages-transfer-of-note
    kind: tf
    prompt: >-
      When a lender sells a promissory note, the mortgage securing it ordinarily goes with it.
    answer: true
    explanation: >-
      The mortgage follows the note. It exists only to secure the debt, so it benefits whoever
      is owed.
    authority: Law of mortgages, majority rule
  - id: real-estate-mortgages-waiver-at-signing
    kind: tf
    prompt: >-
      A borrower can validly waive the right to redeem before foreclosure by a clause in the original
      mortgage.
    answer: false
    explanation: >-
      Courts refuse to enforce such a clause as a clog on the equity of redemption. The right
      is cut off by foreclosure or by a later, fair agreement.
    authority: Law of mortgages, majority rule
  - id: real-estate-mortgages-sale-without-suit
    kind: tf
    prompt: >-
      Many states allow a foreclosure sale without a lawsuit if the security instrument contains
      a power of sale.
    answer: true
    explanation: >-
      This is nonjudicial foreclosure. The lender or trustee must still follow the statute's notice
      and sale rules.
    authority: State foreclosure statutes
  - id: real-estate-mortgages-insurance-beneficiary
    kind: tf
    prompt: >-
      Private mortgage insurance protects the borrower by making the payments after a job loss.
    answer: false
    explanation: >-
      It protects the lender against loss on default, although the borrower pays for it. It is
      usually required on a conventional loan with less than 20 percent down.
    authority: Standard lending practice
  - id: real-estate-mortgages-personal-liability
    kind: mcq
    prompt: Which closing document makes a borrower personally liable to repay a home loan?
    options:
      - The warranty deed
      - The title commitment
      - The Closing Disclosure
      - The promissory note
    answer: The promissory note
    explanation: >-
      The note is the promise to pay. The Closing Disclosure only reports the loan's terms and
      costs.
    authority: Law of mortgages
  - id: real-estate-mortgages-taking-subject-to
    kind: mcq
    prompt: >-
      A buyer takes a house "subject to" the seller's mortgage, and the payments stop. What may
      the lender do?
    options:
      - Foreclose, but not collect from the buyer personally
      - Neither foreclose nor sue the buyer
      - Sue the buyer personally, but not foreclose
      - Both foreclose and sue the buyer personally
    answer: Foreclose, but not collect from the buyer personally
    explanation: >-
      The lien stays on the land, but the buyer made no promise to pay. Personal liability would
      require an assumption.
    authority: Law of mortgages
  - id: real-estate-mortgages-seller-after-assumption
    kind: mcq
    prompt: >-
      A buyer assumes the seller's mortgage, and the lender signs no release. The buyer defaults.
      Who is personally liable?
    options:
      - The seller alone, as the maker of the note
      - Neither, since only the land secures it
      - Both the buyer and the seller
      - The buyer alone, having assumed the debt
    answer: Both the buyer and the seller
    explanation: >-
      The buyer becomes primarily liable and the seller remains liable as a surety. The assumption
      alone does not free the seller, although a release or novation by the lender would.
    authority: Law of mortgages
  - id: real-estate-mortgages-dividing-proceeds
    kind: mcq
    prompt: >-
      A first mortgage is foreclosed, and the sale nets $250,000 after costs. The first lender
      is owed $200,000 and a second lender $30,000. How much goes to the former owner?
    options:
      - $30,000
      - $0
      - $50,000
      - $20,000
    answer: $20,000
    explanation: >-
      Proceeds pay the foreclosing lender, then junior liens, and then the owner. The $50,000
      surplus must first cover the second lender's $30,000.
    authority: Law of mortgages
  - id: real-estate-mortgages-junior-forecloses
    kind: mcq
    prompt: The holder of a second mortgage forecloses. What happens to the first mortgage?
    options:
      - It is wiped out by the sale
      - It stays on the land
      - It becomes an unsecured debt
      - It drops to second priority
    answer: It stays on the land
    explanation: >-
      Foreclosure does not affect senior interests, so the purchaser takes subject to the first
      mortgage. Only junior interests are wiped out.
    authority: Law of mortgages
  - id: real-estate-mortgages-omitted-lienholder
    kind: mcq
    prompt: >-
      A first lender forecloses in court but fails to join the holder of a recorded second mortgage.
      What is the effect on the second mortgage?
    options:
      - It survives the sale
      - It is converted into a claim against the sheriff
      - It is paid ahead of the first from the proceeds
      - It is extinguished with the other junior liens
    answer: It survives the sale
    explanation: >-
      A junior lienholder must be made a party before its interest can be cut off. Being junior
      does not extinguish the lien of one who was left out.
    authority: Law of mortgages
  - id: real-estate-mortgages-ranking-liens
    kind: mcq
    prompt: >-
      A parcel has a mortgage recorded in 2019, a judgment lien from 2021, a home equity loan
      from 2022 and a lien for last year's property taxes. In most states, which has first priority?
    options:
      - The 2019 mortgage
      - The property tax lien
      - The judgment lien
      - The home equity loan
    answer: The property tax lien
    explanation: >-
      Statutes put property tax liens ahead of private liens, whatever their dates. The mortgage
      is first only among the others.
    authority: State property tax statutes
  - id: real-estate-mortgages-earlier-judgment
    kind: mcq
    prompt: >-
      A buyer with a recorded judgment against him buys a house with a bank loan, secured by a
      mortgage given and recorded at closing. In most states, which lien is senior?
    options:
      - The judgment, because a court entered it
      - The mortgage, because it secured the purchase money
      - The judgment, because it was recorded first
      - Neither, because they attached together
    answer: The mortgage, because it secured the purchase money
    explanation: >-
      A purchase-money mortgage outranks earlier claims against the buyer that attach as he takes
      title. The usual first-in-time rule gives way.
    authority: Law of mortgages, majority rule
  - id: real-estate-mortgages-trading-places
    kind: mcq
    prompt: >-
      A homeowner refinances her first mortgage. The new lender insists on ranking ahead of an
      existing home equity lender. What should that lender be asked to sign?
    options:
      - A subordination agreement
      - An estoppel certificate
      - An assumption agreement
      - An assignment of leases and rents
    answer: A subordination agreement
    explanation: >-
      A subordination agreement changes the order of liens by consent. An assumption agreement
      makes a new person liable for a debt.
    authority: Law of mortgages
  - id: real-estate-mortgages-loan-paid-off
    kind: mcq
    prompt: >-
      A client has paid off her mortgage. What should be recorded to clear it from the title?
    options:
      - A notice of default
      - A new warranty deed
      - The canceled promissory note
      - A satisfaction
    answer: A satisfaction
    explanation: >-
      A satisfaction or release shows on the record that the lien is discharged. The canceled
      note proves payment but is not the instrument that is recorded.
    authority: State mortgage satisfaction statutes
  - id: real-estate-mortgages-handing-over-title
    kind: mcq
    prompt: >-
      A borrower in default offers the lender a deed in lieu of foreclosure. Why should the lender
      search the title first?
    options:
      - Senior liens would be wiped out
      - The deed would revive the note
      - The borrower would gain a new right to redeem
      - Junior liens would remain on the property
    answer: Junior liens would remain on the property
    explanation: >-
      A voluntary deed does not cut off junior liens as a foreclosure would. It has no effect
      on senior liens either.
    authority: Law of mortgages
  - id: real-estate-mortgages-three-day-cancellation
    kind: mcq
    prompt: >-
      Under the Truth in Lending Act, which loan may a consumer rescind within three business
      days?
    options:
      - A loan to buy a vacation home
      - A home equity loan on her principal dwelling
      - A loan to buy her principal dwelling
      - A business loan secured by her company's warehouse
    answer: A home equity loan on her principal dwelling
    explanation: >-
      The right covers consumer credit secured by a principal dwelling. Loans used to buy or build
      that dwelling are excluded.
    authority: 15 U.S.C. § 1635(a), (e)
  - id: real-estate-mortgages-unpaid-subcontractor
    kind: mcq
    prompt: >-
      An owner hires a general contractor, who fails to pay the roofing subcontractor. The owner
      has not yet paid for the roof. In most states, can the roofer claim a lien on the house?
    options:
      - Yes, but only after winning a judgment
      - No, because it has no contract with the owner
      - Yes, by meeting the statute's notice and filing rules
      - No, because only suppliers of materials have liens
    answer: Yes, by meeting the statute's notice and filing rules
    explanation: >-
      Construction lien statutes protect subcontractors who improve the property. They need no
      contract with the owner.
    authority: State construction lien statutes
  - id: real-estate-mortgages-discount-points
    kind: mcq
    prompt: >-
      A buyer pays two points on a $200,000 loan for a $250,000 house. How much do the points
      cost?
    options:
      - $4,000
      - $2,000
      - $400
      - $5,000
    answer: $4,000
    explanation: >-
      A point is one percent of the loan amount. The $5,000 figure wrongly uses the purchase price.
    authority: Standard lending practice
  - id: real-estate-mortgages-large-final-installment
    kind: mcq
    prompt: >-
      A five-year loan has small monthly installments and one final installment of $180,000. What
      is the final installment called?
    options:
      - A balloon payment
      - An origination fee
      - A prepayment penalty
      - An escrow reserve deposit
    answer: A balloon payment
    explanation: >-
      A balloon payment retires principal that the regular installments did not. A prepayment
      penalty is a charge for paying early.
    authority: Standard lending practice
  - id: real-estate-mortgages-price-below-balance
    kind: mcq
    prompt: >-
      An owner owes $320,000 on a house worth $280,000. The lender agrees to release its lien
      for the proceeds of a sale to a third party at market price. What is this arrangement?
    options:
      - A reverse mortgage
      - A strict foreclosure
      - A wraparound mortgage
      - A short sale
    answer: A short sale
    explanation: >-
      In a short sale the lender accepts less than the balance to release its lien. Strict foreclosure
      gives the lender title by decree, with no sale.
    authority: Standard lending practice
