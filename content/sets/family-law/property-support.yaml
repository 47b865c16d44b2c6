id: family-law-property-support
areaId: family-law
title: Marital property and alimony
order: 2
isPremium: true
keyRules:
  - >-
    Property earned during the marriage is generally divisible at divorce, whichever spouse holds
    title.
  - >-
    Property owned before the marriage, or received by gift or inheritance, is generally separate
    if it can be traced.
  - >-
    Most states divide marital property equitably, which need not mean equally, and nine use community
    property.
  - >-
    Alimony depends on need and ability to pay and can usually be modified, but a property division
    is final.
  - >-
    A premarital agreement must be written, signed and voluntary, and it cannot reduce a child's
    right to support.
items:
  - id: family-law-property-support-community-property
    kind: term
    prompt: Community property
    answer: The system in which each spouse owns half of what either earns during the marriage.
    explanation: California and Texas are among the nine states that use it.
    authority: Community property law
  - id: family-law-property-support-equitable-distribution
    kind: term
    prompt: Equitable distribution
    answer: >-
      The system in which a divorce court divides assets fairly after weighing statutory factors.
    explanation: The length of the marriage and each spouse's contributions are typical factors.
    authority: State divorce statutes
  - id: family-law-property-support-separate-property
    kind: term
    prompt: Separate property
    answer: Assets that belong to one spouse alone, such as those owned before the wedding.
    explanation: In most states the court does not divide them.
    authority: State divorce statutes
  - id: family-law-property-support-transmutation
    kind: term
    prompt: Transmutation
    answer: >-
      A change in an asset's character, as from individual to marital, by agreement or conduct.
    explanation: Retitling an asset in both names is a common cause.
    authority: Marital property law
  - id: family-law-property-support-dissipation
    kind: term
    prompt: Dissipation
    answer: >-
      One spouse's wasting of shared assets for a nonmarital purpose as the marriage breaks down.
    explanation: The court can charge the amount against that spouse's share.
    authority: Marital property law
  - id: family-law-property-support-qdro
    kind: term
    prompt: QDRO
    answer: >-
      A court order that directs a retirement plan to pay benefits to a former spouse or dependent.
    explanation: The letters stand for qualified domestic relations order.
    authority: 29 U.S.C. § 1056(d)(3)
  - id: family-law-property-support-rehabilitative-alimony
    kind: term
    prompt: Rehabilitative alimony
    answer: >-
      Support for a limited time while a former spouse gains the skills to be self-sufficient.
    explanation: It is often tied to a plan for education or training.
    authority: State alimony statutes
  - id: family-law-property-support-reimbursement-alimony
    kind: term
    prompt: Reimbursement alimony
    answer: An award that repays one spouse for funding the other's education or career.
    explanation: It looks back at contributions and not ahead to need.
    authority: State alimony statutes
  - id: family-law-property-support-premarital-agreement
    kind: term
    prompt: Premarital agreement
    answer: >-
      A contract between intended spouses that fixes their financial rights and takes effect on
      the wedding.
    explanation: It is also called a prenuptial or antenuptial agreement.
    authority: Uniform Premarital Agreement Act
  - id: family-law-property-support-postnuptial-agreement
    kind: term
    prompt: Postnuptial agreement
    answer: A contract about financial rights made by spouses who plan to stay married.
    explanation: Courts examine it closely because spouses owe each other good faith.
    authority: Marital property law
  - id: family-law-property-support-homemaker
    kind: tf
    prompt: >-
      A court dividing marital property counts only the money that each spouse contributed, not
      work as a homemaker.
    answer: false
    explanation: >-
      Equitable distribution treats marriage as a partnership. Unpaid work at home counts along
      with earnings.
    authority: Uniform Marriage and Divorce Act § 307
  - id: family-law-property-support-wives-only
    kind: tf
    prompt: A state may limit alimony awards to wives.
    answer: false
    explanation: >-
      A statute that imposes alimony on husbands but not wives denies equal protection. Either
      spouse may qualify.
    authority: Orr v. Orr, 440 U.S. 268 (1979)
  - id: family-law-property-support-professional-degree
    kind: tf
    prompt: >-
      In most states, a professional degree earned during the marriage is property to be valued
      and divided.
    answer: false
    explanation: >-
      Most courts hold that a degree is not property. They may compensate the supporting spouse
      through alimony or the division of other assets.
    authority: Majority rule
  - id: family-law-property-support-transfer-tax
    kind: tf
    prompt: >-
      A transfer of property between spouses incident to divorce generally triggers no federal
      taxable gain.
    answer: true
    explanation: >-
      No gain or loss is recognized, and the recipient takes the other's basis. The gain is taxed
      on a later sale.
    authority: 26 U.S.C. § 1041
  - id: family-law-property-support-cohabitant-contract
    kind: tf
    prompt: >-
      Most states will enforce an express agreement between unmarried partners to share property.
    answer: true
    explanation: >-
      Such a contract is enforceable unless it rests on sexual services. Living together does
      not by itself create marital property rights.
    authority: Marvin v. Marvin, 18 Cal. 3d 660 (1976)
  - id: family-law-property-support-inherited-fund
    kind: mcq
    prompt: >-
      During the marriage, a wife inherits $60,000 and keeps it in an account of her own, adding
      nothing. In most states, how is it classified at divorce?
    options:
      - As marital, since it arrived during the marriage
      - As marital, unless the will excluded her husband
      - As her separate property
      - As half separate and half marital
    answer: As her separate property
    explanation: >-
      An inheritance is separate even when received during the marriage. It stays so if it is
      kept apart.
    authority: Majority rule
  - id: family-law-property-support-titled-in-one-name
    kind: mcq
    prompt: >-
      A husband buys a boat with wages earned during the marriage and titles it in his name alone.
      In most states, how is it classified?
    options:
      - Separate, because he earned the wages
      - Marital only if his wife used it
      - Separate, because he holds the title
      - Marital, because it was bought with marital earnings
    answer: Marital, because it was bought with marital earnings
    explanation: >-
      Classification follows the source of the funds. Title in one name does not make an asset
      separate.
    authority: Majority rule
  - id: family-law-property-support-mixed-account
    kind: mcq
    prompt: >-
      A wife puts premarital savings into a joint account used for years of paychecks and bills.
      What must she generally do to claim part of the balance as separate?
    options:
      - Trace it to the premarital funds
      - Withdraw it before the petition is filed
      - Show that she opened the account
      - Show that she earned more than her husband
    answer: Trace it to the premarital funds
    explanation: >-
      Commingled funds are treated as marital unless the claimant can trace them. Withdrawing
      money does not change its character.
    authority: Majority rule
  - id: family-law-property-support-business-growth
    kind: mcq
    prompt: >-
      A husband's premarital business triples in value because of his full-time work during the
      marriage. In most equitable distribution states, what is divisible?
    options:
      - The entire value of the business
      - Nothing, since he owned it first
      - Only its value on the wedding day
      - The growth attributable to his efforts
    answer: The growth attributable to his efforts
    explanation: >-
      Active appreciation from marital labor is marital property. The premarital value stays separate,
      as does growth from market forces alone.
    authority: Majority rule
  - id: family-law-property-support-pension-fraction
    kind: mcq
    prompt: >-
      A wife earned a pension over 30 years, 15 of them during the marriage. The court uses the
      time rule and splits the marital part equally. What share of the pension goes to the husband?
    options:
      - 25 percent
      - 15 percent
      - 75 percent
      - 50 percent
    answer: 25 percent
    explanation: >-
      Half of the pension was earned during the marriage, and he gets half of that. Fifty percent
      is the whole marital portion.
    authority: Marital property law
  - id: family-law-property-support-order-of-steps
    kind: mcq
    prompt: In what order does a court ordinarily deal with property in a divorce?
    options:
      - Value, distribute, classify
      - Classify, value, distribute
      - Classify, distribute, value
      - Distribute, classify, value
    answer: Classify, value, distribute
    explanation: >-
      The court first decides what is marital, then what it is worth, and then who gets it. It
      cannot divide fairly before it knows the values.
    authority: Marital property law
  - id: family-law-property-support-joint-card
    kind: mcq
    prompt: >-
      A decree orders the husband to pay a joint credit card. He defaults, and the issuer bills
      the former wife. Is she liable to the issuer?
    options:
      - No, because the decree reassigned the debt
      - Yes, but for only half the balance
      - Yes, because the decree does not bind the creditor
      - No, if she mailed the issuer a copy of the decree in time
    answer: Yes, because the decree does not bind the creditor
    explanation: >-
      The issuer was not a party to the divorce, so its contract stands. Her remedy is to enforce
      the decree against him.
    authority: Majority rule
  - id: family-law-property-support-recipient-remarries
    kind: mcq
    prompt: >-
      A former wife who receives periodic alimony remarries. The decree is silent on the point.
      In most states, what happens to future payments?
    options:
      - They are cut in half
      - They become the new spouse's obligation
      - They end
      - They continue for the original term
    answer: They end
    explanation: >-
      Periodic alimony ordinarily ends on the recipient's remarriage. Lump-sum awards and property
      payments are the ones that continue.
    authority: Uniform Marriage and Divorce Act
  - id: family-law-property-support-later-disability
    kind: mcq
    prompt: >-
      Three years after a divorce, the paying spouse becomes permanently disabled. Which term
      of the decree is a court most likely to modify?
    options:
      - The division of the savings
      - A fixed equalization payment
      - The award of the house
      - Monthly alimony
    answer: Monthly alimony
    explanation: >-
      Periodic support can be modified on a substantial change in circumstances. An equalization
      payment is part of the property division, which is final.
    authority: Uniform Marriage and Divorce Act
  - id: family-law-property-support-alimony-tax
    kind: mcq
    prompt: >-
      A 2023 divorce decree orders monthly alimony. How is it treated for federal income tax?
    options:
      - Taxable to the recipient but not deductible
      - Deductible by the payer and tax-free to the recipient
      - Deductible by the payer and taxable to the recipient
      - Neither deductible by the payer nor taxable to the recipient
    answer: Neither deductible by the payer nor taxable to the recipient
    explanation: >-
      Congress ended both the deduction and the inclusion for instruments executed after 2018.
      Older instruments generally keep the deductible-and-taxable treatment.
    authority: Tax Cuts and Jobs Act of 2017
  - id: family-law-property-support-oral-promise
    kind: mcq
    prompt: >-
      An engaged couple orally agrees that each will keep his or her own earnings. Why is this
      unenforceable under the Uniform Premarital Agreement Act?
    options:
      - It was not approved by a court
      - It was made without independent lawyers
      - It lacks consideration
      - It is not in a signed writing
    answer: It is not in a signed writing
    explanation: >-
      The Act requires a writing signed by both parties. It expressly dispenses with consideration
      and does not require counsel.
    authority: Uniform Premarital Agreement Act § 2
  - id: family-law-property-support-invalid-term
    kind: mcq
    prompt: Which term of a premarital agreement will a court refuse to enforce?
    options:
      - A promise to keep life insurance in force
      - A choice of which state's law will govern it
      - A waiver of support for future children
      - A waiver of rights in the other's business
    answer: A waiver of support for future children
    explanation: >-
      Support is the child's right, and parents cannot bargain it away. Rights in each other's
      property may be waived.
    authority: Uniform Premarital Agreement Act § 3
  - id: family-law-property-support-attacking-agreement
    kind: mcq
    prompt: Which fact gives a wife the strongest challenge to a premarital agreement?
    options:
      - It was grossly one-sided, and he hid most of his wealth
      - It gives her less than a court would have
      - It was signed six months before the wedding
      - His income has risen since the wedding
    answer: It was grossly one-sided, and he hid most of his wealth
    explanation: >-
      An unconscionable agreement fails if the challenger did not receive fair disclosure, did not
      waive it and could not reasonably have known the facts. Getting less than the law would give is
      the ordinary effect of such agreements.
    authority: Uniform Premarital Agreement Act § 6
  - id: family-law-property-support-health-coverage
    kind: mcq
    prompt: >-
      A client is covered by her husband's group health plan at a large private employer. If she
      gives timely notice and pays the premiums, for up to how long does federal law let her keep
      that coverage after the divorce?
    options:
      - 60 days
      - 36 months
      - 18 months
      - Five years
    answer: 36 months
    explanation: >-
      Under COBRA, divorce is a qualifying event that allows up to 36 months of continued coverage.
      The 18-month period applies when coverage is lost because employment ends or hours are cut.
    authority: 29 U.S.C. §§ 1162(2)(A)(iv), 1163(3)
  - id: family-law-property-support-injury-award
    kind: mcq
    prompt: >-
      A husband recovers damages for an accident during the marriage. In states that classify
      an award by what it replaces, which part is marital?
    options:
      - Wages lost during the marriage
      - Earnings to be lost after the divorce
      - His permanent disfigurement
      - His pain and suffering
    answer: Wages lost during the marriage
    explanation: >-
      Money that replaces marital earnings is marital. Compensation for pain or for earnings after
      the divorce belongs to the injured spouse.
    authority: Marital property law, analytic approach
  - id: family-law-property-support-sworn-finances
    kind: mcq
    prompt: >-
      Which document does each spouse usually have to provide to show income, expenses, assets
      and debts in a divorce?
    options:
      - A financial affidavit
      - A satisfaction of judgment
      - A financing statement
      - A bill of particulars
    answer: A financial affidavit
    explanation: >-
      Courts rely on this sworn disclosure to set support and divide property. A financing statement
      gives notice of a lender's security interest.
    authority: State family court rules
