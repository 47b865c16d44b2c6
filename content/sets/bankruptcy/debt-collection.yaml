id: bankruptcy-debt-collection
areaId: bankruptcy
title: Debt collection and consumer credit
order: 5
isPremium: true
keyRules:
  - >-
    An unsecured creditor generally must win a judgment before it can take a debtor's nonexempt
    property or wages.
  - >-
    Federal law caps ordinary wage garnishment at 25 percent of disposable earnings, and it protects
    more of a low earner's pay.
  - >-
    The Fair Debt Collection Practices Act bars abusive, deceptive and unfair conduct by those
    who regularly collect consumer debts for others.
  - >-
    Federal law requires lenders to disclose the cost of consumer credit and lets consumers dispute
    billing and credit report errors.
  - >-
    A surety who pays a debt may recover it from the principal debtor and takes over the creditor's
    rights.
items:
  - id: bankruptcy-debt-collection-judgment-creditor
    kind: term
    prompt: Judgment creditor
    answer: A party that has won a money award in court and has not yet been paid.
    explanation: The court does not collect the award; this party must take steps to enforce it.
    authority: Fed. R. Civ. P. 69(a)
  - id: bankruptcy-debt-collection-garnishment
    kind: term
    prompt: Garnishment
    answer: A process that reaches a debtor's wages or funds in the hands of a third party.
    explanation: The employer or bank that receives the order is the garnishee.
    authority: 15 U.S.C. § 1672(c); state garnishment statutes
  - id: bankruptcy-debt-collection-execution
    kind: term
    prompt: Writ of execution
    answer: >-
      A court order, issued after a case is won, directing an officer to seize and sell the loser's
      property.
    explanation: The officer's actual seizure is called a levy.
    authority: Fed. R. Civ. P. 69(a)(1)
  - id: bankruptcy-debt-collection-prejudgment-attachment
    kind: term
    prompt: Prejudgment attachment
    answer: Seizure of a defendant's property during a suit to secure any eventual award.
    explanation: >-
      The plaintiff usually must post a bond and show a special ground, such as concealment of
      assets.
    authority: Fed. R. Civ. P. 64
  - id: bankruptcy-debt-collection-judgment-lien
    kind: term
    prompt: Judgment lien
    answer: >-
      A charge on a debtor's real estate that arises when a court's money award is recorded.
    explanation: It is often paid when the owner sells or refinances.
    authority: State judgment lien statutes
  - id: bankruptcy-debt-collection-artisan-lien
    kind: term
    prompt: Artisan's lien
    answer: >-
      A repairer's right to keep an item of personal property until the work on it is paid for.
    explanation: A mechanic's lien, despite its name, applies to real estate.
    authority: Common law, majority rule
  - id: bankruptcy-debt-collection-surety
    kind: term
    prompt: Surety
    answer: >-
      A person who agrees to be primarily liable, along with the borrower, for the borrower's
      debt.
    explanation: A guarantor, in the traditional usage, is only secondarily liable.
    authority: Common law, majority rule
  - id: bankruptcy-debt-collection-composition
    kind: term
    prompt: Composition of creditors
    answer: >-
      An agreement in which several claimants each accept part payment as full settlement from
      a debtor.
    explanation: It binds only those who join it.
    authority: Common law, majority rule
  - id: bankruptcy-debt-collection-receiver
    kind: term
    prompt: Receiver
    answer: >-
      A neutral person whom a court appoints to take control of property or a business and preserve
      it.
    explanation: Lenders often request one to collect rents during a foreclosure.
    authority: Fed. R. Civ. P. 66
  - id: bankruptcy-debt-collection-judgment-proof
    kind: term
    prompt: Judgment-proof
    answer: Having no income or assets that a creditor could lawfully take to satisfy an award.
    explanation: An asset search before suit can save a client the cost of an empty victory.
    authority: Standard legal usage
  - id: bankruptcy-debt-collection-business-debt
    kind: tf
    prompt: >-
      The Fair Debt Collection Practices Act applies to a collection agency's efforts to collect
      a loan made for business purposes.
    answer: false
    explanation: >-
      The act covers only debts incurred primarily for personal, family or household purposes.
      A commercial debt is outside it, whoever does the collecting.
    authority: 15 U.S.C. § 1692a(5)
  - id: bankruptcy-debt-collection-collection-lawyers
    kind: tf
    prompt: >-
      A law firm that regularly collects consumer debts for its clients is subject to the Fair
      Debt Collection Practices Act, even when it collects by suing.
    answer: true
    explanation: >-
      Lawyers who regularly collect consumer debts are debt collectors under the act. Their letters,
      calls and litigation conduct, including work by their paralegals, must comply.
    authority: Heintz v. Jenkins, 514 U.S. 291 (1995)
  - id: bankruptcy-debt-collection-fired-for-garnishment
    kind: tf
    prompt: >-
      Federal law forbids an employer to fire an employee because the employee's wages have been
      garnished for a single debt.
    answer: true
    explanation: >-
      The protection applies however many times wages are garnished for that one debt. Federal
      law does not extend it to garnishments for two or more debts.
    authority: 15 U.S.C. § 1674(a)
  - id: bankruptcy-debt-collection-rate-cap
    kind: tf
    prompt: >-
      The Truth in Lending Act sets the maximum interest rate that a lender may charge a consumer.
    answer: false
    explanation: >-
      The act mainly requires disclosure of credit terms, including the finance charge and the
      annual percentage rate. Rate ceilings come chiefly from state usury laws.
    authority: 15 U.S.C. §§ 1601(a), 1638(a)
  - id: bankruptcy-debt-collection-retirement-benefits
    kind: tf
    prompt: >-
      A credit card issuer with a judgment may garnish the debtor's Social Security retirement
      benefits.
    answer: false
    explanation: >-
      Federal law protects those benefits from garnishment by ordinary creditors. Exceptions exist
      for support obligations and certain debts to the federal government.
    authority: 42 U.S.C. § 407(a)
  - id: bankruptcy-debt-collection-who-is-covered
    kind: mcq
    prompt: >-
      Which of the following is a debt collector under the federal Fair Debt Collection Practices
      Act?
    options:
      - An agency that regularly collects overdue medical bills for hospitals
      - A bank employee who calls about the bank's own loans
      - A store that collects its own accounts in its own name
      - A process server who delivers a collection complaint
    answer: An agency that regularly collects overdue medical bills for hospitals
    explanation: >-
      The act covers businesses that regularly collect debts owed to others or whose principal
      purpose is debt collection. A creditor collecting its own accounts in its own name is generally
      outside it.
    authority: 15 U.S.C. § 1692a(6)
  - id: bankruptcy-debt-collection-calling-hours
    kind: mcq
    prompt: >-
      A collector in New York calls a consumer whom it knows to be in California at 10 a.m. Eastern
      time, which is 7 a.m. Pacific time. The consumer has not consented. Is the call presumed
      improper under federal law?
    options:
      - No, because the collector's local time controls
      - Yes, because a first contact must be made in writing
      - Yes, because it is before 8 a.m. for the consumer
      - No, because calls are allowed from 7 a.m. to 10 p.m.
    answer: Yes, because it is before 8 a.m. for the consumer
    explanation: >-
      A collector must assume that the convenient hours are 8 a.m. to 9 p.m. at the consumer's
      location. The time at the collector's office is irrelevant.
    authority: 15 U.S.C. § 1692c(a)(1)
  - id: bankruptcy-debt-collection-represented-consumer
    kind: mcq
    prompt: >-
      A collection agency knows that a consumer has an attorney for a debt and has the attorney's
      address. The attorney answers letters promptly. With whom may the agency discuss the debt?
    options:
      - The consumer, by mail only
      - Either one, at the agency's choice
      - The attorney
      - The consumer, if the attorney is copied
    answer: The attorney
    explanation: >-
      A collector who knows that the consumer is represented must deal with the attorney, unless
      the attorney consents or fails to respond. Copying the attorney does not make direct contact
      lawful.
    authority: 15 U.S.C. § 1692c(a)(2)
  - id: bankruptcy-debt-collection-written-dispute
    kind: mcq
    prompt: >-
      Ten days after receiving a collector's validation notice, a consumer disputes the debt in
      writing. What must the collector do?
    options:
      - File suit within 30 days or give up the claim
      - Stop collecting the debt permanently
      - Stop collecting until it mails verification
      - Obtain a court's finding that the debt is valid
    answer: Stop collecting until it mails verification
    explanation: >-
      A written dispute within the 30-day period suspends collection until the collector obtains
      and mails verification. Collection may then resume.
    authority: 15 U.S.C. § 1692g(b)
  - id: bankruptcy-debt-collection-asking-the-neighbor
    kind: mcq
    prompt: >-
      A collector who cannot find a consumer calls the consumer's neighbor. What may the collector
      do under federal law?
    options:
      - Explain that the consumer owes a debt
      - Call back weekly until the neighbor helps
      - Ask for the consumer's address and phone number
      - Ask the neighbor to pass on a payment demand
    answer: Ask for the consumer's address and phone number
    explanation: >-
      A collector may contact a third party for location information, ordinarily only once. It
      may not reveal that the consumer owes a debt.
    authority: 15 U.S.C. §§ 1692b, 1692c(b)
  - id: bankruptcy-debt-collection-stop-contacting-me
    kind: mcq
    prompt: >-
      A consumer writes to a collection agency, "Do not contact me again." The debt is valid and
      is not time-barred. What is the effect under federal law?
    options:
      - Most contact must stop, but the consumer may still be sued
      - There is none, unless the debt is disputed
      - All collection must stop, including any lawsuit on the debt
      - The debt must be removed from credit reports
    answer: Most contact must stop, but the consumer may still be sued
    explanation: >-
      After a written request, the collector may contact the consumer only to say that its efforts
      are ending or that specific remedies may be used. The request does not cancel the debt or
      prevent a suit.
    authority: 15 U.S.C. § 1692c(c)
  - id: bankruptcy-debt-collection-draft-letter
    kind: mcq
    prompt: >-
      A paralegal is reviewing a collection firm's draft letter about an ordinary credit card
      debt. Which statement would violate federal law?
    options:
      - '"You may be arrested if you do not pay."'
      - '"You may dispute this debt within 30 days of receipt."'
      - '"This letter is from a debt collector."'
      - '"Any information obtained will be used to collect the debt."'
    answer: '"You may be arrested if you do not pay."'
    explanation: >-
      A collector may not threaten action that cannot lawfully be taken, and failing to pay an
      ordinary debt is not a crime. Identifying the sender and the purpose of the letter is required
      and not forbidden.
    authority: 15 U.S.C. § 1692e(4), (5), (11)
  - id: bankruptcy-debt-collection-time-to-sue-collector
    kind: mcq
    prompt: >-
      A client describes a debt collector's harassing calls. How long after a violation may she
      sue under the Fair Debt Collection Practices Act?
    options:
      - Six months
      - Two years
      - One year
      - Four years
    answer: One year
    explanation: >-
      Suit must be brought within one year from the date of the violation. A successful consumer
      may recover actual damages, statutory damages and attorney's fees.
    authority: 15 U.S.C. § 1692k(a), (d)
  - id: bankruptcy-debt-collection-weekly-limit
    kind: mcq
    prompt: >-
      A debtor earns $1,200 a week. Legally required deductions are $200, and she has another
      $200 withheld for voluntary savings. Under federal law, what is the most that an ordinary
      judgment creditor may garnish each week?
    options:
      - $250
      - $300
      - $500
      - $200
    answer: $250
    explanation: >-
      The cap is 25 percent of disposable earnings, which are the $1,000 left after legally required
      deductions. Voluntary deductions are not subtracted, so $200 is too low.
    authority: 15 U.S.C. §§ 1672(b), 1673(a)
  - id: bankruptcy-debt-collection-finding-assets
    kind: mcq
    prompt: >-
      A client has won a money judgment but does not know what the debtor owns or where the debtor
      banks. Which procedure is designed for that problem?
    options:
      - A debtor's examination under oath
      - A satisfaction of judgment
      - A motion to amend the judgment
      - A writ of replevin
    answer: A debtor's examination under oath
    explanation: >-
      A judgment creditor may use postjudgment discovery, including questioning the debtor under
      oath about assets. A satisfaction of judgment is filed only after the judgment has been
      paid.
    authority: Fed. R. Civ. P. 69(a)(2)
  - id: bankruptcy-debt-collection-out-of-state-land
    kind: mcq
    prompt: >-
      A client has a state court judgment, but the debtor's only asset is land in another state.
      What is the usual first step toward reaching it?
    options:
      - Send the home state's sheriff to levy on the land
      - Remove the finished case to a federal court
      - File an authenticated copy of the judgment in that state
      - Retry the merits of the claim in that state's courts
    answer: File an authenticated copy of the judgment in that state
    explanation: >-
      A sister-state judgment is entitled to full faith and credit and can be filed for enforcement
      where the property is. The merits are not retried.
    authority: U.S. Const. art. IV, § 1; Uniform Enforcement of Foreign Judgments Act
  - id: bankruptcy-debt-collection-credit-report-error
    kind: mcq
    prompt: >-
      A consumer tells a credit reporting agency that an account on her report is not hers. Under
      the Fair Credit Reporting Act, what must the agency ordinarily do?
    options:
      - Wait for a court order before changing the file
      - Delete the account at once, without an inquiry
      - Reinvestigate once she pays a reasonable fee
      - Reinvestigate free of charge within 30 days
    answer: Reinvestigate free of charge within 30 days
    explanation: >-
      The agency must conduct a free, reasonable reinvestigation, generally within 30 days. It
      must delete or correct the item if it proves inaccurate or cannot be verified, but not merely
      because it is disputed.
    authority: 15 U.S.C. § 1681i(a)
  - id: bankruptcy-debt-collection-stolen-card
    kind: mcq
    prompt: >-
      A thief charges $2,400 on a stolen credit card before the cardholder reports the theft.
      Under federal law, what is the most that the cardholder can be required to pay?
    options:
      - $500
      - $2,400
      - $50
      - $1,200
    answer: $50
    explanation: >-
      Liability for unauthorized use of a credit card is capped at $50. The $500 figure belongs
      to the separate rules for debit cards.
    authority: 15 U.S.C. § 1643(a)(1)
  - id: bankruptcy-debt-collection-cooling-off
    kind: mcq
    prompt: >-
      A salesperson calls uninvited at a consumer's home and sells her a $900 vacuum cleaner on
      credit, giving all required notices. Under the Federal Trade Commission's rule on such sales,
      until when may she cancel without a reason?
    options:
      - Until the goods are delivered to her home
      - Until midnight of the third business day after the sale
      - Until 30 days after the first bill is mailed
      - Until she makes the first installment payment
    answer: Until midnight of the third business day after the sale
    explanation: >-
      The Cooling-Off Rule gives the buyer in a door-to-door sale three business days to cancel.
      Delivery does not end the right; a buyer who cancels must make the goods available to the
      seller.
    authority: 16 C.F.R. § 429.1
  - id: bankruptcy-debt-collection-paid-by-cosigner
    kind: mcq
    prompt: >-
      A surety pays a bank the full balance of a defaulted loan that was secured by the borrower's
      truck. Which right lets the surety enforce the bank's lien on the truck?
    options:
      - Exoneration
      - Subrogation
      - Garnishment
      - Contribution
    answer: Subrogation
    explanation: >-
      A surety who pays the debt in full steps into the creditor's position, including its rights
      in collateral. Contribution is the right to collect a share from other sureties.
    authority: Common law, majority rule
  - id: bankruptcy-debt-collection-collection-guaranty
    kind: mcq
    prompt: >-
      A client signed a "guaranty of collection," and not a guaranty of payment. The borrower,
      who is solvent and lives nearby, misses a payment. What must the lender ordinarily do before
      collecting from the client?
    options:
      - Nothing more than notify the client of the default
      - Wait for the borrower to file for bankruptcy
      - Send the borrower a single written demand for the payment
      - Obtain a judgment against the borrower and try to enforce it
    answer: Obtain a judgment against the borrower and try to enforce it
    explanation: >-
      A guarantor of collection is liable only after the creditor has pursued the borrower without
      success, or when pursuit would be useless. A guarantor of payment may be sued as soon as
      the borrower defaults.
    authority: Common law, majority rule
