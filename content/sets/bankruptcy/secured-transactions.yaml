id: bankruptcy-secured-transactions
areaId: bankruptcy
title: Secured transactions
order: 4
isPremium: true
keyRules:
  - >-
    A security interest attaches when value is given, the debtor has rights in the collateral
    and, usually, the debtor signs a security agreement.
  - >-
    Perfection protects the interest against third parties and is most often achieved by filing
    a financing statement where the debtor is located.
  - >-
    A financing statement must name the debtor correctly and lapses after five years unless it
    is continued in the last six months.
  - >-
    Among perfected creditors, the first to file or perfect wins, subject to special rules for
    purchase-money interests.
  - >-
    After default, a secured party may repossess without breaching the peace and must sell in
    a commercially reasonable way.
items:
  - id: bankruptcy-secured-transactions-security-interest
    kind: term
    prompt: Security interest
    answer: >-
      A creditor's consensual right in personal property or fixtures that backs an obligation.
    explanation: It is the personal property counterpart of a mortgage on land.
    authority: UCC § 1-201(b)(35)
  - id: bankruptcy-secured-transactions-collateral
    kind: term
    prompt: Collateral
    answer: The property that a debtor puts up to back a debt.
    explanation: It may be tangible, like machinery, or intangible, like accounts receivable.
    authority: UCC § 9-102(a)(12)
  - id: bankruptcy-secured-transactions-security-agreement
    kind: term
    prompt: Security agreement
    answer: The contract in which a debtor grants a creditor rights in described property.
    explanation: It is a private document and does not need to be filed.
    authority: UCC §§ 9-102(a), 9-203(b)
  - id: bankruptcy-secured-transactions-attachment
    kind: term
    prompt: Attachment under Article 9
    answer: >-
      The point at which a creditor's rights in collateral become enforceable against the debtor.
    explanation: >-
      It is unrelated to the court remedy of the same name, which seizes property before judgment.
    authority: UCC § 9-203(a)
  - id: bankruptcy-secured-transactions-perfection
    kind: term
    prompt: Perfection
    answer: >-
      The status, gained by a step such as filing or possession, that protects a creditor's lien
      against third parties.
    explanation: It cannot occur until the interest has attached.
    authority: UCC § 9-308(a)
  - id: bankruptcy-secured-transactions-financing-statement
    kind: term
    prompt: Financing statement
    answer: >-
      The initial public filing that names a debtor and a secured party and indicates the collateral.
    explanation: It is commonly called a UCC-1, after its form number.
    authority: UCC § 9-502(a)
  - id: bankruptcy-secured-transactions-pmsi
    kind: term
    prompt: Purchase-money security interest
    answer: A lien on goods that backs the very credit used to buy them.
    explanation: Either the seller or a lender that supplied the price may hold one.
    authority: UCC § 9-103
  - id: bankruptcy-secured-transactions-after-acquired
    kind: term
    prompt: After-acquired property clause
    answer: A provision extending a creditor's lien to assets that the debtor obtains later.
    explanation: It creates a floating lien on changing assets such as inventory.
    authority: UCC § 9-204(a)
  - id: bankruptcy-secured-transactions-proceeds
    kind: term
    prompt: Proceeds
    answer: Whatever a debtor receives on selling, leasing or exchanging collateral.
    explanation: The creditor's interest continues in them automatically if they can be identified.
    authority: UCC §§ 9-102(a)(64), 9-315(a)(2)
  - id: bankruptcy-secured-transactions-termination
    kind: term
    prompt: Termination statement
    answer: The filing that ends the effect of a creditor's public notice once the debt is paid.
    explanation: It is filed as an amendment on form UCC-3.
    authority: UCC § 9-513
  - id: bankruptcy-secured-transactions-early-filing
    kind: tf
    prompt: >-
      A lender with the debtor's authorization may file a financing statement before the loan
      is made.
    answer: true
    explanation: >-
      Filing may come before attachment. Lenders file early because priority can date from the
      filing.
    authority: UCC §§ 9-502(d), 9-322(a)(1)
  - id: bankruptcy-secured-transactions-debtor-signature
    kind: tf
    prompt: A financing statement is effective only if the debtor signs it.
    answer: false
    explanation: >-
      The debtor must authorize the filing but does not sign the form. Signing the security agreement
      authorizes a filing that covers the same collateral.
    authority: UCC §§ 9-502(a), 9-509
  - id: bankruptcy-secured-transactions-unfiled-interest
    kind: tf
    prompt: >-
      A secured party that never perfected its interest cannot enforce it against the debtor.
    answer: false
    explanation: >-
      An attached interest is enforceable against the debtor whether or not it is perfected. Perfection
      matters in contests with other creditors, buyers and a bankruptcy trustee.
    authority: UCC §§ 9-201(a), 9-203
  - id: bankruptcy-secured-transactions-pawned-ring
    kind: tf
    prompt: >-
      A lender may perfect a security interest in jewelry by taking possession of it, without
      filing anything.
    answer: true
    explanation: >-
      Possession perfects an interest in goods, because it warns others that the debtor's rights
      are limited. Perfection by this method lasts only while the lender keeps possession.
    authority: UCC § 9-313
  - id: bankruptcy-secured-transactions-getting-it-back
    kind: tf
    prompt: >-
      Before repossessed collateral is sold, the debtor may redeem it by paying the secured obligation
      and the creditor's reasonable expenses.
    answer: true
    explanation: >-
      The right lasts until the creditor disposes of the collateral, contracts to do so or accepts
      it in satisfaction. If the loan has been accelerated, the whole balance must be paid.
    authority: UCC § 9-623
  - id: bankruptcy-secured-transactions-three-dates
    kind: mcq
    prompt: >-
      On May 1, a debtor signs a security agreement covering a lathe that it plans to buy. The
      bank, which had made no commitment, lends the money on May 5. The debtor buys and receives
      the lathe on May 9. When does the interest attach?
    options:
      - May 5
      - When the bank files
      - May 9
      - May 1
    answer: May 9
    explanation: >-
      Attachment requires an agreement, value and the debtor's rights in the collateral, and it
      occurs when the last of these is in place. Filing concerns perfection and is not needed
      for attachment.
    authority: UCC § 9-203(b)
  - id: bankruptcy-secured-transactions-everything-clause
    kind: mcq
    prompt: >-
      A paralegal uses the words "all of the debtor's assets" as the only description of the collateral
      in both a security agreement and a financing statement. Where is that wording sufficient?
    options:
      - In the security agreement only
      - In both of the documents
      - In neither of the documents
      - In the financing statement only
    answer: In the financing statement only
    explanation: >-
      A financing statement only gives notice and may cover "all assets." A security agreement
      must reasonably identify the collateral, as by type, and a catch-all phrase does not do
      so.
    authority: UCC §§ 9-108(c), 9-504
  - id: bankruptcy-secured-transactions-classifying-laptops
    kind: mcq
    prompt: >-
      A law firm buys laptops for its staff to use at work and grants a lender a security interest
      in them. How does Article 9 classify them?
    options:
      - Consumer goods
      - Equipment
      - Inventory
      - General intangibles
    answer: Equipment
    explanation: >-
      Goods are classified by the debtor's use, and goods used in running a business are equipment.
      The same laptops were inventory while the dealer held them for sale.
    authority: UCC § 9-102(a)(33), (48)
  - id: bankruptcy-secured-transactions-where-to-file
    kind: mcq
    prompt: >-
      A borrower is incorporated in Delaware, has its headquarters in Illinois and keeps the pledged
      inventory in Indiana. The lender is in Ohio. Where should the paralegal file the financing
      statement?
    options:
      - Indiana
      - Ohio
      - Delaware
      - Illinois
    answer: Delaware
    explanation: >-
      A financing statement is filed where the debtor is located, and a corporation is located
      in its state of incorporation. The location of ordinary goods does not control.
    authority: UCC §§ 9-301(1), 9-307(e)
  - id: bankruptcy-secured-transactions-which-name
    kind: mcq
    prompt: >-
      A corporate borrower is known to its customers by a trade name. Which name should the paralegal
      enter as the debtor's on the financing statement?
    options:
      - The trade name under which it does business
      - The name on its federal tax return
      - The name on its articles of incorporation, as amended
      - The name of the officer who signs the loan
    answer: The name on its articles of incorporation, as amended
    explanation: >-
      A registered organization must be named as it is in the public record that formed it. A
      trade name alone is insufficient, because searchers look under the legal name.
    authority: UCC § 9-503(a)(1), (c)
  - id: bankruptcy-secured-transactions-calendaring-renewal
    kind: mcq
    prompt: >-
      A financing statement was filed on June 1, 2024, for a ten-year equipment loan. On which
      date would a continuation statement be effective?
    options:
      - October 1, 2028
      - March 1, 2029
      - June 1, 2028
      - July 1, 2029
    answer: March 1, 2029
    explanation: >-
      The filing lapses after five years, and a continuation may be filed only in the six months
      before that. One filed too early is as ineffective as one filed too late.
    authority: UCC §§ 9-510(c), 9-515(a), (d)
  - id: bankruptcy-secured-transactions-home-refrigerator
    kind: mcq
    prompt: >-
      A store sells a refrigerator on credit for use in the buyer's home, and the buyer signs
      a security agreement. The store files nothing. What is the status of its interest?
    options:
      - Perfected automatically when it attached
      - Unenforceable until the store takes possession
      - Perfected for 20 days and then unperfected
      - Unperfected until a financing statement is filed
    answer: Perfected automatically when it attached
    explanation: >-
      A purchase-money interest in consumer goods is perfected on attachment, unless the goods
      are subject to a certificate of title. Filing would be needed if the buyer were using the
      refrigerator in a business.
    authority: UCC § 9-309(1)
  - id: bankruptcy-secured-transactions-car-loan
    kind: mcq
    prompt: >-
      A credit union finances a member's purchase of a car for personal use. How does it ordinarily
      perfect its interest?
    options:
      - By recording the loan in the county land records
      - By filing a financing statement with the secretary of state
      - By doing nothing, since perfection is automatic
      - By having its lien noted on the certificate of title
    answer: By having its lien noted on the certificate of title
    explanation: >-
      An interest in a titled vehicle is perfected under the state's certificate of title law.
      The automatic rule for consumer goods does not apply, and a financing statement is ineffective.
    authority: UCC § 9-311(a)(2), (b)
  - id: bankruptcy-secured-transactions-two-lenders
    kind: mcq
    prompt: >-
      A bank files an authorized financing statement on a debtor's existing equipment on April
      1 but does not lend until April 20. A finance company lends against the same equipment and
      files on April 10. Who has priority?
    options:
      - The bank, because it filed first
      - Both, in proportion to their loans
      - The finance company, because it gave value first
      - The finance company, because it perfected first
    answer: The bank, because it filed first
    explanation: >-
      Between perfected interests, priority dates from the earlier of filing or perfection. The
      finance company perfected first, but the bank's filing was already on record.
    authority: UCC § 9-322(a)(1)
  - id: bankruptcy-secured-transactions-new-oven
    kind: mcq
    prompt: >-
      A bank has a perfected interest in a bakery's present and future equipment. A dealer sells
      the bakery an oven on secured credit and files 12 days after delivery. Who has priority
      in the oven?
    options:
      - The bank, because the dealer did not notify it
      - The dealer, because a seller keeps title until it is paid
      - The bank, because it was the first to file
      - The dealer, because it perfected within 20 days after delivery
    answer: The dealer, because it perfected within 20 days after delivery
    explanation: >-
      A purchase-money interest in equipment has priority if it is perfected within 20 days after
      the debtor gets possession. Notice to earlier lenders is required only for inventory and
      livestock.
    authority: UCC § 9-324(a), (b)
  - id: bankruptcy-secured-transactions-store-customer
    kind: mcq
    prompt: >-
      A bank has a perfected interest in an appliance store's inventory. A customer who knows
      that the store has such a loan buys a washer in an ordinary sale. The store defaults. May
      the bank repossess the washer?
    options:
      - Yes, because the bank perfected before the sale took place
      - No, because inventory cannot serve as collateral
      - Yes, because the customer knew of the bank's interest
      - No, because the customer bought in the ordinary course
    answer: No, because the customer bought in the ordinary course
    explanation: >-
      A buyer in the ordinary course of business takes free of an interest created by the seller,
      even if it is perfected and known. The buyer would lose that status only by knowing that
      the sale violated the lender's rights.
    authority: UCC §§ 1-201(b)(9), 9-320(a)
  - id: bankruptcy-secured-transactions-sheriff-first
    kind: mcq
    prompt: >-
      A lender takes a security interest in a debtor's existing machinery but does not file. A
      judgment creditor then has the sheriff levy on the machinery. The lender files the next
      week. Who has priority?
    options:
      - The lender, whose filing relates back
      - The judgment creditor
      - The lender, whose interest attached first
      - Both, in equal shares
    answer: The judgment creditor
    explanation: >-
      An unperfected interest is subordinate to a creditor who obtains a judicial lien first.
      A later filing relates back only for a purchase-money interest filed within 20 days after
      delivery.
    authority: UCC § 9-317(a)(2), (e)
  - id: bankruptcy-secured-transactions-night-tow
    kind: mcq
    prompt: >-
      A borrower is in default on a car loan. Which repossession without a court order is most
      likely lawful under Article 9?
    options:
      - Breaking the lock on the borrower's garage
      - Posing as a police officer to obtain the keys
      - Towing the car from a public street at night without warning
      - Taking the car while the borrower stands by and protests
    answer: Towing the car from a public street at night without warning
    explanation: >-
      A secured party may use self-help if it does not breach the peace, and Article 9 requires
      no advance notice. Breaking in, impersonating an officer or proceeding over a protest is
      a breach of the peace.
    authority: UCC § 9-609(b)(2)
  - id: bankruptcy-secured-transactions-sale-surplus
    kind: mcq
    prompt: >-
      A lender properly sells repossessed equipment for $30,000. Its expenses are $2,000, and
      the debt is $22,000. There are no other liens. What happens to the remaining $6,000?
    options:
      - The lender keeps it as compensation for the default
      - It is refunded to the buyer at the sale
      - It is paid to the debtor's unsecured creditors
      - It goes to the debtor
    answer: It goes to the debtor
    explanation: >-
      Sale proceeds go to expenses, then the debt, then junior liens, and any surplus belongs
      to the debtor. The lender is entitled only to be made whole.
    authority: UCC § 9-615(a), (d)
  - id: bankruptcy-secured-transactions-before-the-sale
    kind: mcq
    prompt: >-
      A lender has repossessed a company's printing press and plans a private sale. Nothing has
      been waived. What does Article 9 require before the sale?
    options:
      - Reasonable notice to the debtor
      - A court order confirming the default
      - The debtor's consent to the sale price
      - Two independent written appraisals
    answer: Reasonable notice to the debtor
    explanation: >-
      The secured party must send reasonable notice to the debtor and any guarantor, and every
      aspect of the sale must be commercially reasonable. No court involvement is required.
    authority: UCC §§ 9-610(b), 9-611
  - id: bankruptcy-secured-transactions-built-in-furnace
    kind: mcq
    prompt: >-
      A lender finances a furnace that will be built into a warehouse and wants priority over
      later mortgage lenders. Where should it file?
    options:
      - With the clerk of the bankruptcy court
      - With the local building inspector
      - In the secretary of state's central UCC index
      - In the local real property records
    answer: In the local real property records
    explanation: >-
      A fixture filing is made in the office where a mortgage on the land would be recorded. A
      central filing perfects the interest but does not protect it against later mortgagees.
    authority: UCC §§ 9-334(e), 9-501(a)(1)
