id: administrative-law-adjudication
areaId: administrative-law
title: Investigations and hearings
order: 3
isPremium: true
keyRules:
  - >-
    An agency may demand information that is within its authority, reasonably relevant and not
    too indefinite.
  - >-
    The APA's formal hearing procedures apply when a statute requires a decision on the record
    after an agency hearing.
  - >-
    The process that is due depends on the private interest, the risk of error and the government's
    interest.
  - >-
    An agency hearing has no jury and uses relaxed rules of evidence, and the proponent of an
    order bears the burden of proof.
  - >-
    An administrative law judge's initial decision becomes the agency's decision unless it is
    appealed or the agency reviews it.
items:
  - id: administrative-law-adjudication-adjudication
    kind: term
    prompt: Agency adjudication
    answer: >-
      The process by which a regulatory body decides the rights of specific parties and issues
      an order.
    explanation: Rulemaking, by contrast, sets general standards for the future.
    authority: 5 U.S.C. § 551(6), (7)
  - id: administrative-law-adjudication-alj
    kind: term
    prompt: Administrative law judge
    answer: >-
      The official who presides at a formal agency hearing, takes evidence and rules on the case.
    explanation: This official works within the executive branch and has no life tenure.
    authority: 5 U.S.C. §§ 556(b), 3105
  - id: administrative-law-adjudication-initial-decision
    kind: term
    prompt: Initial decision
    answer: >-
      A hearing officer's ruling that becomes the agency's own unless it is appealed or reviewed.
    explanation: A recommended decision, by contrast, has no effect until the agency acts on it.
    authority: 5 U.S.C. § 557(b)
  - id: administrative-law-adjudication-subpoena
    kind: term
    prompt: Administrative subpoena
    answer: >-
      An agency's formal demand for testimony or records, issued without first going to a court.
    explanation: The power to issue one must come from a statute.
    authority: 5 U.S.C. § 555(c), (d)
  - id: administrative-law-adjudication-consent-order
    kind: term
    prompt: Consent order
    answer: >-
      A settlement in which a party accepts binding agency terms, often without admitting a violation.
    explanation: Most enforcement cases end this way and never reach a hearing.
    authority: 5 U.S.C. § 554(c)
  - id: administrative-law-adjudication-cease-and-desist
    kind: term
    prompt: Cease-and-desist order
    answer: An agency's command that a party stop a practice found to be unlawful.
    explanation: It is the administrative counterpart of an injunction.
    authority: 15 U.S.C. § 45(b)
  - id: administrative-law-adjudication-official-notice
    kind: term
    prompt: Official notice
    answer: >-
      An agency's acceptance of a fact without proof, including a technical fact within its expertise.
    explanation: A party that asks in time must be given a chance to show the contrary.
    authority: 5 U.S.C. § 556(e)
  - id: administrative-law-adjudication-separation-of-functions
    kind: term
    prompt: Separation of functions
    answer: The rule that staff who investigate or prosecute a case may not help to decide it.
    explanation: It does not apply to the heads of the agency themselves.
    authority: 5 U.S.C. § 554(d)
  - id: administrative-law-adjudication-recommended-decision
    kind: term
    prompt: Recommended decision
    answer: >-
      A hearing officer's proposed ruling that has no effect until the agency itself acts on it.
    explanation: >-
      It is used when the agency has the record sent up so that it can decide the case itself.
    authority: 5 U.S.C. § 557(b)
  - id: administrative-law-adjudication-civil-penalty
    kind: term
    prompt: Civil penalty
    answer: A noncriminal fine imposed for violating a statute or regulation.
    explanation: It is paid to the government, unlike damages, which compensate a victim.
    authority: 5 U.S.C. § 551(10)
  - id: administrative-law-adjudication-appointed-counsel
    kind: tf
    prompt: >-
      A party who cannot afford a lawyer has a right under the APA to appointed counsel at an
      agency hearing.
    answer: false
    explanation: >-
      The APA lets a party be represented by counsel but does not provide one at public expense.
    authority: 5 U.S.C. § 555(b)
  - id: administrative-law-adjudication-informal-majority
    kind: tf
    prompt: >-
      Most federal agency adjudications are conducted without the APA's formal hearing procedures.
    answer: true
    explanation: >-
      Most decisions on benefits, permits and grants are informal. Formal procedures apply only
      when a statute requires a hearing on the record.
    authority: 5 U.S.C. §§ 554(a), 555
  - id: administrative-law-adjudication-discovery
    kind: tf
    prompt: >-
      The discovery provisions of the Federal Rules of Civil Procedure govern formal federal agency
      hearings.
    answer: false
    explanation: >-
      Those rules govern district courts. Discovery before an agency depends on its statute and
      its own rules of practice.
    authority: Fed. R. Civ. P. 1; 5 U.S.C. § 556(c)
  - id: administrative-law-adjudication-new-principles
    kind: tf
    prompt: >-
      A federal agency may announce a new legal principle in deciding a case instead of first
      issuing a rule.
    answer: true
    explanation: >-
      An agency that has both powers generally may choose between rulemaking and case-by-case
      adjudication.
    authority: SEC v. Chenery Corp., 332 U.S. 194 (1947)
  - id: administrative-law-adjudication-imprisonment
    kind: tf
    prompt: >-
      An administrative law judge may impose a short jail sentence for a willful violation of
      a regulation.
    answer: false
    explanation: >-
      Criminal punishment requires a prosecution in court. An agency can only refer the matter
      to prosecutors.
    authority: U.S. Const. amends. V, VI
  - id: administrative-law-adjudication-no-probable-cause
    kind: mcq
    prompt: >-
      A company resists a federal agency's subpoena for payroll records because the agency has
      no probable cause to suspect a violation. How will a court likely rule?
    options:
      - Enforce it without considering its scope or purpose
      - Quash it unless a formal complaint has been filed
      - Quash it unless the agency shows probable cause
      - Enforce it if the inquiry is authorized and the demand is relevant and definite
    answer: Enforce it if the inquiry is authorized and the demand is relevant and definite
    explanation: >-
      An agency may investigate simply to assure itself that the law is being obeyed. Probable
      cause is not required, but the demand must be reasonable.
    authority: United States v. Morton Salt Co., 338 U.S. 632 (1950)
  - id: administrative-law-adjudication-ignored-subpoena
    kind: mcq
    prompt: >-
      A business refuses to comply with a federal agency's subpoena. How does the agency ordinarily
      compel compliance?
    options:
      - It sends its staff to seize the records
      - It asks a federal court for an enforcement order
      - It holds the business in contempt on its own authority
      - It has the owner arrested
    answer: It asks a federal court for an enforcement order
    explanation: >-
      A court orders compliance and can punish disobedience of its order as contempt. Agencies
      ordinarily have no contempt power of their own.
    authority: 5 U.S.C. § 555(d)
  - id: administrative-law-adjudication-refused-inspection
    kind: mcq
    prompt: >-
      A federal safety inspector asks to search the nonpublic work areas of an ordinary plumbing
      business. There is no emergency, and the owner refuses. What does the inspector need?
    options:
      - Evidence that a crime has been committed
      - An administrative warrant
      - Nothing more than official credentials
      - Written consent from one of the customers
    answer: An administrative warrant
    explanation: >-
      The Fourth Amendment protects business premises, but a warrant may rest on a neutral inspection
      plan. Absent consent or an emergency, warrantless inspection is confined to closely regulated
      industries.
    authority: Marshall v. Barlow's, Inc., 436 U.S. 307 (1978)
  - id: administrative-law-adjudication-corporate-records
    kind: mcq
    prompt: >-
      An agency subpoenas a corporation's records, which may reveal a crime by the corporation.
      May it refuse under the privilege against self-incrimination?
    options:
      - Yes, if it has only one shareholder
      - No, because the privilege is unavailable in agency proceedings
      - Yes, because the records could lead to a prosecution
      - No, because a corporation has no such privilege
    answer: No, because a corporation has no such privilege
    explanation: >-
      The privilege belongs to individuals, who may invoke it before agencies too. A corporation
      cannot claim it, however small it is.
    authority: Braswell v. United States, 487 U.S. 99 (1988)
  - id: administrative-law-adjudication-welfare-cutoff
    kind: mcq
    prompt: >-
      A state plans to end a client's need-based welfare benefits, saying that she is no longer
      eligible. She disputes the facts. What does due process require?
    options:
      - Notice, with a hearing after the payments stop
      - Nothing, because the benefits are a privilege rather than a right
      - A jury trial before the payments stop
      - Notice and an evidentiary hearing before the payments stop
    answer: Notice and an evidentiary hearing before the payments stop
    explanation: >-
      Because a recipient depends on the payments to live, the hearing must come first. A later
      hearing is enough for some other benefits, such as Social Security disability.
    authority: Goldberg v. Kelly, 397 U.S. 254 (1970)
  - id: administrative-law-adjudication-balancing-test
    kind: mcq
    prompt: >-
      In deciding what procedures an agency owes, a court weighs the private interest and the
      government's interest. What is the third factor?
    options:
      - The risk of error and the value of added safeguards
      - The agency's expertise in the subject
      - The number of years that the procedure has been in use
      - The claimant's ability to pay for a lawyer
    answer: The risk of error and the value of added safeguards
    explanation: >-
      The court asks how likely the current procedure is to produce mistakes and how much more
      process would help. Agency expertise is not one of the three factors.
    authority: Mathews v. Eldridge, 424 U.S. 319 (1976)
  - id: administrative-law-adjudication-general-increase
    kind: mcq
    prompt: >-
      A state board raises the assessed value of all property in a city by the same percentage.
      One owner demands an individual hearing. Does due process require one?
    options:
      - No, because a tax does not affect a property interest
      - Yes, because the board's members were appointed and not elected
      - No, because the action applies generally to many people
      - Yes, because the owner's tax bill will rise
    answer: No, because the action applies generally to many people
    explanation: >-
      General, legislative-type decisions require no individual hearings. A hearing is due when
      a decision rests on facts specific to a few people.
    authority: Bi-Metallic Investment Co. v. State Board of Equalization, 239 U.S. 441 (1915)
  - id: administrative-law-adjudication-written-report
    kind: mcq
    prompt: >-
      At a formal federal agency hearing, a party objects that a physician's written report is
      hearsay. How does the APA treat the report?
    options:
      - It must be excluded unless a hearsay exception applies
      - It may be received, because hearsay is not barred
      - It must be accepted as conclusive
      - It must be excluded unless both parties consent
    answer: It may be received, because hearsay is not barred
    explanation: >-
      Any oral or documentary evidence may be received, apart from what is irrelevant, immaterial
      or unduly repetitious. The Federal Rules of Evidence do not apply of their own force.
    authority: 5 U.S.C. § 556(d); Richardson v. Perales, 402 U.S. 389 (1971)
  - id: administrative-law-adjudication-burden
    kind: mcq
    prompt: >-
      A federal agency seeks to sanction a broker at a formal hearing. No other statute addresses
      proof. Who must prove what?
    options:
      - The agency must prove the violation beyond a reasonable doubt
      - The agency must prove the violation by clear and convincing evidence
      - The broker must prove compliance by a preponderance
      - The agency must prove the violation by a preponderance
    answer: The agency must prove the violation by a preponderance
    explanation: >-
      The proponent of an order has the burden, and the ordinary civil standard applies. A serious
      sanction does not by itself raise the standard.
    authority: 5 U.S.C. § 556(d); Steadman v. SEC, 450 U.S. 91 (1981)
  - id: administrative-law-adjudication-private-call
    kind: mcq
    prompt: >-
      During a formal adjudication, a party's lobbyist phones the administrative law judge privately
      to argue the merits. What must the judge do?
    options:
      - Disregard the call and say nothing about it
      - Put a memorandum of the call on the public record
      - Give the other side an equally private call
      - Dismiss the proceeding
    answer: Put a memorandum of the call on the public record
    explanation: >-
      A prohibited ex parte communication must be disclosed on the record so that others can respond.
      Silently ignoring it does not satisfy the APA.
    authority: 5 U.S.C. § 557(d)(1)
  - id: administrative-law-adjudication-agency-appeal
    kind: mcq
    prompt: >-
      A party appeals an administrative law judge's initial decision to the agency's commissioners.
      Unless they have limited the issues, what power do they have under the APA?
    options:
      - The power to affirm or remand, but not to reverse
      - The power to correct errors of law only
      - All the powers they would have had in deciding the case first
      - The power to reverse only clearly erroneous findings
    answer: All the powers they would have had in deciding the case first
    explanation: >-
      The agency may decide both facts and law for itself. It is not confined the way an appellate
      court is when reviewing a trial judge.
    authority: 5 U.S.C. § 557(b)
  - id: administrative-law-adjudication-license-lapse
    kind: mcq
    prompt: >-
      A federal agency wants to revoke a license for recordkeeping lapses that were not willful
      and pose no risk to the public. What must it ordinarily do before starting the proceeding?
    options:
      - Obtain a district court's permission
      - Publish the charges for public comment
      - Give written notice and a chance to achieve compliance
      - Suspend the license for a trial period of at least 30 days
    answer: Give written notice and a chance to achieve compliance
    explanation: >-
      The APA gives a licensee a second chance, except in cases of willfulness or when public
      health, interest or safety requires otherwise. No court approval is needed.
    authority: 5 U.S.C. § 558(c)
  - id: administrative-law-adjudication-pending-renewal
    kind: mcq
    prompt: >-
      A client made a timely and sufficient application to renew a federal license for an ongoing
      business. The expiration date arrives before the agency acts. What is the license's status?
    options:
      - It lapses until the renewal is granted
      - It is renewed automatically for a full term
      - It continues for a grace period of no more than 30 days
      - It continues until the agency finally decides
    answer: It continues until the agency finally decides
    explanation: >-
      A timely renewal application keeps the existing license alive. The agency's delay does not
      amount to a grant of the renewal.
    authority: 5 U.S.C. § 558(c)
  - id: administrative-law-adjudication-fraud-penalties
    kind: mcq
    prompt: >-
      The Securities and Exchange Commission seeks civil penalties from an adviser for securities
      fraud. What may the adviser insist on?
    options:
      - Binding arbitration before an industry panel
      - A jury seated by the administrative law judge
      - Proof beyond a reasonable doubt
      - A jury trial in federal court
    answer: A jury trial in federal court
    explanation: >-
      Such a claim resembles common-law fraud and seeks a legal remedy, so the Seventh Amendment
      applies. Agency hearings have no juries, so the case must go to court.
    authority: SEC v. Jarkesy, 603 U.S. 109 (2024)
  - id: administrative-law-adjudication-disability-appeal
    kind: mcq
    prompt: >-
      An administrative law judge has denied a client's claim for Social Security disability benefits.
      What is the next level of review?
    options:
      - The federal court of appeals
      - Reconsideration by the state agency
      - The Appeals Council
      - The federal district court
    answer: The Appeals Council
    explanation: >-
      The steps are the initial determination, reconsideration, a hearing and the Appeals Council.
      A district court action comes only after that.
    authority: 20 C.F.R. § 404.900
  - id: administrative-law-adjudication-hearing-notice
    kind: mcq
    prompt: >-
      A notice of a formal federal hearing gives the time, place and nature of the hearing and
      the agency's legal authority. What else does the APA require it to state?
    options:
      - The identity of the person who complained
      - The names of all the agency's witnesses
      - The matters of fact and law asserted
      - The terms on which the agency would settle
    answer: The matters of fact and law asserted
    explanation: >-
      A party must be told what is alleged so that it can prepare a defense. The APA does not
      require a witness list in the notice.
    authority: 5 U.S.C. § 554(b)
