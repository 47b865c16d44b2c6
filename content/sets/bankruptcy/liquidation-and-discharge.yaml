id: bankruptcy-liquidation-and-discharge
areaId: bankruptcy
title: Chapter 7 and discharge
order: 2
isPremium: true
keyRules:
  - >-
    In Chapter 7, a trustee sells the debtor's nonexempt property and distributes the proceeds
    to creditors.
  - >-
    The means test screens consumer debtors whose income is above their state's median for an
    ability to repay.
  - >-
    A discharge ends personal liability for most earlier debts, but it does not remove liens or
    release cosigners.
  - >-
    Support, most student loans, recent taxes and debts for fraud or willful and malicious injury
    survive a discharge.
  - A debtor who hides assets or lies under oath can be denied a discharge of any debt.
items:
  - id: bankruptcy-liquidation-and-discharge-discharge
    kind: term
    prompt: Discharge in bankruptcy
    answer: >-
      A court order that permanently releases a debtor from personal liability for covered debts.
    explanation: >-
      It operates as an injunction against any later attempt to collect them from the debtor.
    authority: 11 U.S.C. §§ 524(a), 727(b)
  - id: bankruptcy-liquidation-and-discharge-trustee
    kind: term
    prompt: Chapter 7 trustee
    answer: >-
      The person who gathers and sells a debtor's nonexempt assets and pays out the proceeds.
    explanation: This person represents the estate and is not the debtor's adviser.
    authority: 11 U.S.C. §§ 323, 704(a)
  - id: bankruptcy-liquidation-and-discharge-means-test
    kind: term
    prompt: Means test
    answer: >-
      The formula of income and allowed expenses that shows whether a Chapter 7 filing is presumed
      abusive.
    explanation: Congress added it in 2005 to steer debtors who can repay toward Chapter 13.
    authority: 11 U.S.C. § 707(b)(2)
  - id: bankruptcy-liquidation-and-discharge-exempt
    kind: term
    prompt: Exempt property
    answer: Any asset that the law lets an individual debtor keep from general creditors.
    explanation: Common examples are clothing, household goods and limited equity in a car.
    authority: 11 U.S.C. § 522
  - id: bankruptcy-liquidation-and-discharge-no-asset
    kind: term
    prompt: No-asset case
    answer: A liquidation in which nothing is available to distribute to unsecured creditors.
    explanation: Most consumer Chapter 7 filings are of this kind.
    authority: Fed. R. Bankr. P. 2002(e)
  - id: bankruptcy-liquidation-and-discharge-reaffirmation
    kind: term
    prompt: Reaffirmation agreement
    answer: >-
      A debtor's binding promise to remain liable on a debt that would otherwise be wiped out.
    explanation: It must be made before the discharge and filed with the court.
    authority: 11 U.S.C. § 524(c)
  - id: bankruptcy-liquidation-and-discharge-abandonment
    kind: term
    prompt: Abandonment by the trustee
    answer: >-
      The release from the estate of an asset that is burdensome or of trivial value to it.
    explanation: The asset usually returns to the debtor, still subject to any liens.
    authority: 11 U.S.C. § 554
  - id: bankruptcy-liquidation-and-discharge-nondischargeable
    kind: term
    prompt: Nondischargeable debt
    answer: An obligation of a kind that remains collectible even after a successful bankruptcy.
    explanation: Its survival does not affect the release of the debtor's other obligations.
    authority: 11 U.S.C. § 523(a)
  - id: bankruptcy-liquidation-and-discharge-intention
    kind: term
    prompt: Statement of intention
    answer: >-
      The filing in which a Chapter 7 debtor says whether collateral will be kept or surrendered.
    explanation: >-
      It is due within 30 days after the petition or by the meeting of creditors, whichever is
      earlier.
    authority: 11 U.S.C. § 521(a)(2)
  - id: bankruptcy-liquidation-and-discharge-conversion
    kind: term
    prompt: Conversion of a case
    answer: The change of a pending bankruptcy from one chapter of the Code to another.
    explanation: Unlike dismissal, it keeps the case alive and preserves the original filing date.
    authority: 11 U.S.C. §§ 348, 706
  - id: bankruptcy-liquidation-and-discharge-corporate-debtor
    kind: tf
    prompt: A corporation receives a discharge at the end of its Chapter 7 case.
    answer: false
    explanation: >-
      Only individuals receive a Chapter 7 discharge. A corporation is liquidated, and its unpaid
      debts remain against the empty entity.
    authority: 11 U.S.C. § 727(a)(1)
  - id: bankruptcy-liquidation-and-discharge-opt-out
    kind: tf
    prompt: >-
      A state may require its residents to use the state's exemptions in place of the list in
      the Bankruptcy Code.
    answer: true
    explanation: >-
      The Code lets each state opt out of the federal list, and most have. In the other states,
      the debtor chooses one list or the other.
    authority: 11 U.S.C. § 522(b)(2)
  - id: bankruptcy-liquidation-and-discharge-retirement-plan
    kind: tf
    prompt: >-
      A Chapter 7 debtor must turn over the money in a tax-qualified 401(k) plan to the trustee.
    answer: false
    explanation: >-
      Funds in a qualified employer plan are excluded from the estate or are exempt. This protection
      applies whichever exemption list the debtor uses.
    authority: 11 U.S.C. §§ 522(b)(3)(C), 541(c)(2)
  - id: bankruptcy-liquidation-and-discharge-second-course
    kind: tf
    prompt: >-
      A Chapter 7 debtor who does not complete a personal financial management course after filing
      can lose the discharge.
    answer: true
    explanation: >-
      Completing the course is a condition of an individual's discharge, with narrow exceptions.
      Counseling received before filing does not satisfy it.
    authority: 11 U.S.C. § 727(a)(11)
  - id: bankruptcy-liquidation-and-discharge-final-order
    kind: tf
    prompt: >-
      Once a Chapter 7 discharge has been entered, it cannot be revoked even if it was obtained
      by fraud.
    answer: false
    explanation: >-
      The court may revoke a discharge obtained by fraud that the requesting party did not know
      of in time. The request must be made within one year after the discharge.
    authority: 11 U.S.C. § 727(d)(1), (e)(1)
  - id: bankruptcy-liquidation-and-discharge-below-median
    kind: mcq
    prompt: >-
      A consumer debtor's annualized income, as the Code measures it, is below the state median
      for her household size. What follows under the means test?
    options:
      - She must still pass the expense calculation
      - She must file under Chapter 13
      - All of her property is exempt
      - No presumption of abuse arises
    answer: No presumption of abuse arises
    explanation: >-
      A debtor at or below the median is not subject to the presumption of abuse. The detailed
      expense calculation is required only of debtors above the median.
    authority: 11 U.S.C. § 707(b)(7)
  - id: bankruptcy-liquidation-and-discharge-gathering-pay-records
    kind: mcq
    prompt: >-
      A client will file under Chapter 7 on July 15. To calculate current monthly income, the
      paralegal needs income records for which period?
    options:
      - May 16 through July 14
      - January 1 through June 30
      - The previous calendar year
      - January 15 through July 14
    answer: January 1 through June 30
    explanation: >-
      Current monthly income is the average over the six full calendar months before the month
      of filing. The period ends on the last day of June and not on the eve of the petition.
    authority: 11 U.S.C. § 101(10A)
  - id: bankruptcy-liquidation-and-discharge-failed-restaurant
    kind: mcq
    prompt: >-
      An individual with a high salary files under Chapter 7. Nearly all of her debt comes from
      guaranteeing the loans of her failed restaurant. Does the means test apply to her?
    options:
      - No, because guaranties cannot be discharged
      - Yes, because her income is above the median
      - No, because her debts are not primarily consumer debts
      - Yes, because it applies to each individual debtor
    answer: No, because her debts are not primarily consumer debts
    explanation: >-
      The means test applies only to individuals whose debts are primarily for personal, family
      or household purposes. High income does not bring a debtor with mostly business debts within
      it.
    authority: 11 U.S.C. §§ 101(8), 707(b)(1)
  - id: bankruptcy-liquidation-and-discharge-car-equity
    kind: mcq
    prompt: >-
      A debtor's car is worth $14,000 and secures a $6,000 loan. She properly claims a $5,000
      exemption in it. Ignoring sale costs, how much of its value is available to the estate?
    options:
      - $8,000
      - $3,000
      - $9,000
      - $14,000
    answer: $3,000
    explanation: >-
      The lien is paid first and the exemption next, leaving $3,000. The full $8,000 of equity
      would be available only if she had no exemption.
    authority: 11 U.S.C. § 522(b)
  - id: bankruptcy-liquidation-and-discharge-which-survives
    kind: mcq
    prompt: >-
      A Chapter 7 debtor receives a discharge, and no creditor has filed a complaint. Which debt
      does he still owe?
    options:
      - Past-due child support
      - A judgment for ordinary negligence
      - A hospital bill for emergency surgery
      - A balance left after a car was repossessed
    answer: Past-due child support
    explanation: >-
      Domestic support obligations are excepted from discharge automatically. An ordinary debt
      is discharged even if it has been reduced to a judgment.
    authority: 11 U.S.C. § 523(a)(5)
  - id: bankruptcy-liquidation-and-discharge-education-debt
    kind: mcq
    prompt: >-
      A Chapter 7 debtor wants to discharge her federal student loans. What must she establish?
    options:
      - That the loans are more than seven years old
      - That repayment would impose an undue hardship
      - That she did not complete her degree program
      - That her income is below the state median
    answer: That repayment would impose an undue hardship
    explanation: >-
      Student loans survive unless excepting them would impose an undue hardship on the debtor
      and her dependents. The age of the loans is no longer a ground for discharge.
    authority: 11 U.S.C. § 523(a)(8)
  - id: bankruptcy-liquidation-and-discharge-tort-judgments
    kind: mcq
    prompt: A debtor owes four tort judgments. Which one is excepted from a Chapter 7 discharge?
    options:
      - One for a visitor's fall on his icy steps
      - One for injuries he caused while driving drunk
      - One for injuries he caused by carelessly running a stop sign
      - One for a fire that he started by accident
    answer: One for injuries he caused while driving drunk
    explanation: >-
      A debt for death or personal injury caused by unlawful intoxicated driving survives. Debts
      for ordinary negligence are discharged, because they are not willful and malicious injuries.
    authority: 11 U.S.C. § 523(a)(6), (9)
  - id: bankruptcy-liquidation-and-discharge-lied-for-loan
    kind: mcq
    prompt: >-
      A firm's client lent money in reliance on a Chapter 7 debtor's fraud and wants that debt
      to survive. By when must the firm file its complaint?
    options:
      - 60 days after the meeting of creditors is concluded
      - 70 days after the order for relief
      - 60 days after the first date set for the meeting of creditors
      - One year after the discharge is entered
    answer: 60 days after the first date set for the meeting of creditors
    explanation: >-
      A fraud debt is discharged unless the creditor files a timely complaint. The 60 days run
      from the first date set for the meeting, even if the meeting is postponed.
    authority: 11 U.S.C. § 523(c); Fed. R. Bankr. P. 4007(c)
  - id: bankruptcy-liquidation-and-discharge-hidden-coins
    kind: mcq
    prompt: >-
      A month before filing under Chapter 7, a debtor hides a valuable coin collection at a friend's
      house to keep it from creditors. The trustee finds out and objects. What is the likely result?
    options:
      - He is denied any discharge
      - Only debts up to the coins' value survive
      - The case is converted to Chapter 13
      - He loses only the coins
    answer: He is denied any discharge
    explanation: >-
      Concealing property within a year before filing, with intent to hinder or defraud creditors,
      bars the discharge altogether. The trustee still takes the coins, but that is not the only
      consequence.
    authority: 11 U.S.C. § 727(a)(2)
  - id: bankruptcy-liquidation-and-discharge-repeat-filer
    kind: mcq
    prompt: >-
      A client received a discharge in a Chapter 7 case that was filed five years ago. How much
      longer must she wait to file a new Chapter 7 case in which she can be discharged?
    options:
      - About one year
      - About two years
      - About three years
      - About five years
    answer: About three years
    explanation: >-
      A debtor cannot receive a Chapter 7 discharge if she received one in a case begun within
      the previous eight years. The period runs from filing date to filing date.
    authority: 11 U.S.C. § 727(a)(8)
  - id: bankruptcy-liquidation-and-discharge-unpaid-mortgage
    kind: mcq
    prompt: >-
      A debtor's personal liability on a home loan is discharged in Chapter 7. After the case
      is closed, he stops paying. What may the mortgage lender do?
    options:
      - Sue him on the note, but not foreclose
      - Foreclose, but not collect any shortfall from him
      - Nothing, because the discharge canceled the mortgage
      - Foreclose and then sue him for any shortfall
    answer: Foreclose, but not collect any shortfall from him
    explanation: >-
      A discharge ends personal liability, but a valid lien passes through the case. The lender
      may therefore take the house but may not pursue the debtor for a deficiency.
    authority: 11 U.S.C. § 524(a); Johnson v. Home State Bank, 501 U.S. 78 (1991)
  - id: bankruptcy-liquidation-and-discharge-father-cosigned
    kind: mcq
    prompt: >-
      A father cosigned his daughter's personal loan. She receives a Chapter 7 discharge that
      covers it. From whom may the lender now collect?
    options:
      - Both the father and the daughter
      - The daughter only
      - The father only
      - Neither of the two signers
    answer: The father only
    explanation: >-
      A discharge protects only the debtor who receives it. The debt itself is not erased, so
      a cosigner remains fully liable.
    authority: 11 U.S.C. § 524(e)
  - id: bankruptcy-liquidation-and-discharge-keeping-the-car
    kind: mcq
    prompt: >-
      A Chapter 7 debtor owes $11,000 on a family car that is worth $6,000 and that the trustee
      has abandoned. What must she pay the lender to redeem it?
    options:
      - $6,000 in a lump sum
      - $6,000 in monthly installments
      - The missed payments and late fees
      - $11,000 in a lump sum
    answer: $6,000 in a lump sum
    explanation: >-
      A debtor may redeem consumer goods by paying the allowed secured claim, which here is the
      car's value. The payment must be made in full at the time of redemption and not in installments.
    authority: 11 U.S.C. §§ 506(a), 722
  - id: bankruptcy-liquidation-and-discharge-second-thoughts
    kind: mcq
    prompt: >-
      A debtor's agreement to reaffirm a furniture loan is filed on March 1, and her discharge
      is entered on March 20. On April 10, she notifies the lender that she rescinds. Is the rescission
      timely?
    options:
      - No, because the discharge has already been entered
      - Yes, because 60 days have not passed since it was filed
      - Yes, because it may be rescinded until the loan is repaid
      - No, because more than 30 days have passed
    answer: Yes, because 60 days have not passed since it was filed
    explanation: >-
      The debtor may rescind until the discharge or 60 days after the agreement is filed, whichever
      is later. The discharge came first, so the 60-day period controls.
    authority: 11 U.S.C. § 524(c)(4)
  - id: bankruptcy-liquidation-and-discharge-doubtful-exemption
    kind: mcq
    prompt: >-
      A creditor believes that a debtor has claimed an exemption to which she is not entitled.
      No fraud or amendment is involved. When is the objection due?
    options:
      - 90 days after the petition is filed
      - Any time before the case is closed
      - 30 days after the meeting of creditors concludes
      - 14 days after the debtor's schedules are filed with the court
    answer: 30 days after the meeting of creditors concludes
    explanation: >-
      A party in interest has 30 days after the conclusion of the meeting to object. Without a
      timely objection, the property is exempt even if the claim was unfounded.
    authority: Fed. R. Bankr. P. 4003(b)(1); 11 U.S.C. § 522(l)
  - id: bankruptcy-liquidation-and-discharge-lien-on-home
    kind: mcq
    prompt: >-
      Which lien may an individual debtor avoid on the ground that it impairs an exemption in
      her home?
    options:
      - A home equity lender's second mortgage
      - The mortgage that financed the purchase
      - A statutory lien for unpaid property taxes
      - A credit card issuer's judgment lien
    answer: A credit card issuer's judgment lien
    explanation: >-
      A debtor may avoid most judicial liens to the extent that they impair an exemption. That
      power does not reach mortgages that she granted or liens that arise by statute.
    authority: 11 U.S.C. § 522(f)(1)(A)
