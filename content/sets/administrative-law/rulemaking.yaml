id: administrative-law-rulemaking
areaId: administrative-law
title: Rulemaking
order: 2
isPremium: true
keyRules:
  - >-
    Most federal rules are made by publishing a proposal, taking public comments and issuing a
    final rule with a statement of basis and purpose.
  - >-
    A trial-like hearing is required only when a statute calls for rules to be made on the record
    after an agency hearing.
  - >-
    Interpretive rules, policy statements and procedural rules are exempt from notice and comment,
    as are rules issued for good cause.
  - >-
    A final rule must be a logical outgrowth of the proposal, and the agency must respond to significant
    comments.
  - >-
    A valid legislative rule has the force of law and binds the agency as well as the public.
items:
  - id: administrative-law-rulemaking-notice-and-comment
    kind: term
    prompt: Notice-and-comment rulemaking
    answer: >-
      The usual process in which an agency publishes a proposal, takes public input and then adopts
      a regulation.
    explanation: It is also called informal rulemaking.
    authority: 5 U.S.C. § 553
  - id: administrative-law-rulemaking-formal
    kind: term
    prompt: Formal rulemaking
    answer: >-
      The rare process in which an agency adopts a regulation on the record of a trial-like hearing.
    explanation: It includes testimony and cross-examination, and it can take years.
    authority: 5 U.S.C. §§ 553(c), 556, 557
  - id: administrative-law-rulemaking-negotiated
    kind: term
    prompt: Negotiated rulemaking
    answer: >-
      A process in which a committee of affected interests seeks consensus on a proposal before
      it is published.
    explanation: The resulting proposal still goes out for public comment.
    authority: 5 U.S.C. §§ 561-570a
  - id: administrative-law-rulemaking-legislative-rule
    kind: term
    prompt: Legislative rule
    answer: >-
      A regulation, issued under delegated authority, that creates binding rights or duties.
    explanation: It is also called a substantive rule, and violating it can bring penalties.
    authority: 5 U.S.C. § 553
  - id: administrative-law-rulemaking-interpretive-rule
    kind: term
    prompt: Interpretive rule
    answer: >-
      An agency's nonbinding explanation of what it thinks an existing statute or regulation means.
    explanation: It advises the public but cannot add new duties.
    authority: 5 U.S.C. § 553(b)(A)
  - id: administrative-law-rulemaking-policy-statement
    kind: term
    prompt: Policy statement
    answer: >-
      An agency's nonbinding announcement of how it plans to use its discretion in the future.
    explanation: A memo that sets enforcement priorities is an example.
    authority: 5 U.S.C. § 553(b)(A)
  - id: administrative-law-rulemaking-nprm
    kind: term
    prompt: Notice of proposed rulemaking
    answer: >-
      The published document that announces a planned regulation and invites the public to respond.
    explanation: >-
      It must cite the legal authority and give the terms of the proposal or describe the issues.
    authority: 5 U.S.C. § 553(b)
  - id: administrative-law-rulemaking-interim-final
    kind: term
    prompt: Interim final rule
    answer: >-
      A binding regulation issued without a prior proposal, with comments invited afterward.
    explanation: Agencies use it mainly when they claim good cause to act quickly.
    authority: 5 U.S.C. § 553(b)(B)
  - id: administrative-law-rulemaking-direct-final
    kind: term
    prompt: Direct final rule
    answer: >-
      A regulation expected to be uncontroversial that takes effect unless a significant objection
      arrives.
    explanation: >-
      If one does arrive, the agency withdraws the regulation and uses the ordinary process.
    authority: Federal agency practice
  - id: administrative-law-rulemaking-docket
    kind: term
    prompt: Rulemaking docket
    answer: >-
      The public file of the studies, comments and other materials for one regulatory proceeding.
    explanation: Most federal ones can be searched online by their identifying numbers.
    authority: Federal agency practice
  - id: administrative-law-rulemaking-counting-comments
    kind: tf
    prompt: A federal agency must withdraw a proposed rule if most of the comments oppose it.
    answer: false
    explanation: >-
      Commenting is not voting. The agency must consider the substance of the comments, and one
      well-supported comment can outweigh thousands of form letters.
    authority: 5 U.S.C. § 553(c)
  - id: administrative-law-rulemaking-own-rules
    kind: tf
    prompt: >-
      A federal agency must obey its own legislative rules for as long as they remain in effect.
    answer: true
    explanation: >-
      A valid regulation binds the agency that issued it. The agency may change the rule through
      proper procedures but may not simply ignore it.
    authority: United States ex rel. Accardi v. Shaughnessy, 347 U.S. 260 (1954)
  - id: administrative-law-rulemaking-congress-approval
    kind: tf
    prompt: >-
      A federal regulation ordinarily takes effect only after Congress votes to approve it.
    answer: false
    explanation: >-
      Agencies must submit rules to Congress, but no vote of approval is needed. The authority
      comes from the statute that delegated the power.
    authority: 5 U.S.C. § 801(a)
  - id: administrative-law-rulemaking-retroactive
    kind: tf
    prompt: >-
      A federal agency ordinarily cannot issue a retroactive legislative rule unless Congress
      has expressly authorized it.
    answer: true
    explanation: >-
      A general grant of rulemaking power is read to allow only rules that operate in the future.
    authority: Bowen v. Georgetown University Hospital, 488 U.S. 204 (1988)
  - id: administrative-law-rulemaking-foreign-affairs
    kind: tf
    prompt: >-
      The APA's notice-and-comment requirements do not apply to rules involving a military or
      foreign affairs function.
    answer: true
    explanation: >-
      The statute exempts those functions, along with matters of agency management and personnel.
    authority: 5 U.S.C. § 553(a)
  - id: administrative-law-rulemaking-exempt-rule
    kind: mcq
    prompt: >-
      A federal agency has no good cause to skip notice and comment. Which binding rule does the
      APA still let it adopt without them?
    options:
      - A rule on where to file applications
      - A rule that lowers a pollution limit slightly
      - A rule that requires a new product warning label
      - A rule that adds a qualification for holding a license
    answer: A rule on where to file applications
    explanation: >-
      Rules of agency organization, procedure or practice are exempt from notice and comment.
      A new qualification for a license changes substantive rights, even though it is applied
      during an agency procedure.
    authority: 5 U.S.C. § 553(b)(A)
  - id: administrative-law-rulemaking-who-may-comment
    kind: mcq
    prompt: >-
      A retired engineer who would not be regulated by a proposed federal rule wants to comment
      on it. May she?
    options:
      - Yes, because technical experts have a special right to be heard
      - Yes, because any interested person may comment
      - No, because she would lack standing to sue
      - No, unless the agency first grants her leave to intervene
    answer: Yes, because any interested person may comment
    explanation: >-
      The comment process is open to the public. Standing limits who may sue in court, not who
      may write to an agency.
    authority: 5 U.S.C. § 553(c)
  - id: administrative-law-rulemaking-demand-to-testify
    kind: mcq
    prompt: >-
      In an informal federal rulemaking, a company demands to testify and cross-examine the agency's
      scientists. No other statute applies. What does the APA guarantee the company?
    options:
      - A private meeting with the agency's head
      - An oral hearing with cross-examination
      - An oral hearing without cross-examination
      - A chance to submit written comments
    answer: A chance to submit written comments
    explanation: >-
      The agency must accept written submissions and may choose whether to allow oral presentations.
      Cross-examination belongs to formal proceedings.
    authority: 5 U.S.C. § 553(c)
  - id: administrative-law-rulemaking-triggering-language
    kind: mcq
    prompt: Which statutory wording requires a federal agency to use formal rulemaking?
    options:
      - Rules shall be made as the public interest, convenience and necessity require
      - Rules shall be made on the record after opportunity for an agency hearing
      - Rules shall be made after consulting the affected industries
      - Rules shall be made after a hearing
    answer: Rules shall be made on the record after opportunity for an agency hearing
    explanation: >-
      Formal procedures apply only when the statute calls for a decision on the record. A bare
      requirement of a hearing can be met by written comments.
    authority: United States v. Florida East Coast Railway Co., 410 U.S. 224 (1973)
  - id: administrative-law-rulemaking-effective-date
    kind: mcq
    prompt: >-
      Unless an exception applies, how long before its effective date must a substantive federal
      rule be published under the APA?
    options:
      - At least 10 days
      - At least 30 days
      - At least 90 days
      - At least 45 days
    answer: At least 30 days
    explanation: >-
      The APA gives the public at least 30 days to prepare. Exceptions include rules that relieve
      a restriction and rules supported by good cause.
    authority: 5 U.S.C. § 553(d)
  - id: administrative-law-rulemaking-urgent-defect
    kind: mcq
    prompt: >-
      After two crashes, a federal agency finds a defect that makes an aircraft model immediately
      dangerous. How may it issue a binding rule without first taking comments?
    options:
      - By giving informal notice to the relevant committees of Congress
      - By obtaining the manufacturer's consent
      - By finding good cause and stating its reasons in the rule
      - By labeling the rule a policy statement
    answer: By finding good cause and stating its reasons in the rule
    explanation: >-
      An agency may skip notice and comment when they are impracticable or contrary to the public
      interest, and it must explain why. A policy statement could not bind anyone.
    authority: 5 U.S.C. § 553(b)(B)
  - id: administrative-law-rulemaking-surprise-final-rule
    kind: mcq
    prompt: >-
      An agency proposes labeling rules for bottled water. Its final rule also bans plastic bottles,
      a subject that the notice never raised. What is the best procedural challenge?
    options:
      - The agency did not mail notice to each bottler
      - A final rule must match the proposal word for word
      - A product ban requires formal rulemaking
      - The ban is not a logical outgrowth of the proposal
    answer: The ban is not a logical outgrowth of the proposal
    explanation: >-
      A final rule may differ from the proposal, but only in ways that the public could reasonably
      have anticipated. Otherwise there was no fair chance to comment.
    authority: 5 U.S.C. § 553(b)(3); Long Island Care at Home v. Coke, 551 U.S. 158 (2007)
  - id: administrative-law-rulemaking-ignored-study
    kind: mcq
    prompt: >-
      A trade group submits a detailed study that undercuts the central premise of a proposed
      federal rule. What must the agency do when it adopts the rule?
    options:
      - Send the group an individual reply
      - Consider the study and give a reasoned response in its explanation
      - Commission an independent study
      - Reopen the comment period
    answer: Consider the study and give a reasoned response in its explanation
    explanation: >-
      An agency must respond to significant comments in its statement of basis and purpose. It
      need not answer each commenter individually.
    authority: 5 U.S.C. § 553(c)
  - id: administrative-law-rulemaking-binding-guidance
    kind: mcq
    prompt: >-
      Without notice and comment, an agency issues a "guidance" that sets a new mandatory limit
      and fines anyone who exceeds it. How is a court likely to treat the document?
    options:
      - As a valid interpretive rule, because of its label
      - As an order issued in an adjudication
      - As a legislative rule that was issued improperly
      - As a valid statement of enforcement policy
    answer: As a legislative rule that was issued improperly
    explanation: >-
      A document that imposes new binding duties requires notice and comment. Courts look at its
      effect, not at what the agency calls it.
    authority: 5 U.S.C. § 553(b)
  - id: administrative-law-rulemaking-repealing
    kind: mcq
    prompt: >-
      New leadership wants to repeal a legislative rule that the agency adopted through notice
      and comment. No exception applies. What does the APA require?
    options:
      - A court order vacating the rule
      - Another round of notice and comment
      - An announcement by the agency's head
      - An act of Congress
    answer: Another round of notice and comment
    explanation: >-
      The APA defines rulemaking to include amending and repealing a rule. An announcement alone
      leaves the rule in force.
    authority: 5 U.S.C. §§ 551(5), 553
  - id: administrative-law-rulemaking-revised-interpretation
    kind: mcq
    prompt: >-
      An agency wants to replace a long-standing interpretive rule with a very different interpretive
      rule. Does the APA require notice and comment?
    options:
      - No, because the exemption covers revised interpretations too
      - Yes, because the change is significant
      - No, because agencies may change any rule without comment
      - Yes, because the public has relied on the earlier interpretation
    answer: No, because the exemption covers revised interpretations too
    explanation: >-
      An agency that needed no comments to issue an interpretation needs none to change it. Reliance
      may call for a fuller explanation but not for extra procedure.
    authority: Perez v. Mortgage Bankers Association, 575 U.S. 92 (2015)
  - id: administrative-law-rulemaking-outdated-rule
    kind: mcq
    prompt: >-
      A client believes that a federal regulation is outdated and wants the agency to change it.
      What right does the APA give the client?
    options:
      - To require the agency to open a comment period
      - To have an administrative law judge review the rule
      - To stop complying until the agency responds
      - To petition the agency and be told the grounds for any denial
    answer: To petition the agency and be told the grounds for any denial
    explanation: >-
      An interested person may petition for the issuance, amendment or repeal of a rule. The agency
      must respond but need not begin a rulemaking.
    authority: 5 U.S.C. §§ 553(e), 555(e)
  - id: administrative-law-rulemaking-disapproval
    kind: mcq
    prompt: >-
      Congress wants to cancel a newly issued rule under the Congressional Review Act. What is
      required?
    options:
      - A joint resolution that is signed by the President or passed over a veto
      - A concurrent resolution, which does not go to the President
      - A majority vote of the committee that oversees the agency
      - A finding by the Comptroller General that the rule is unlawful
    answer: A joint resolution that is signed by the President or passed over a veto
    explanation: >-
      The act speeds up the process, but a disapproval must still be enacted like any law. Afterward,
      the agency may not reissue substantially the same rule without new authority.
    authority: 5 U.S.C. §§ 801(b), 802
  - id: administrative-law-rulemaking-small-business
    kind: mcq
    prompt: >-
      A proposed federal rule would have a significant economic impact on many small businesses.
      Which statute requires the agency to analyze less burdensome alternatives for them?
    options:
      - The Federal Advisory Committee Act
      - The Regulatory Flexibility Act
      - The Federal Register Act
      - The Equal Access to Justice Act
    answer: The Regulatory Flexibility Act
    explanation: >-
      The act requires an analysis of the impact on small entities and of alternatives. The Equal
      Access to Justice Act concerns attorney's fees in disputes with the government.
    authority: 5 U.S.C. §§ 603, 604
  - id: administrative-law-rulemaking-added-procedures
    kind: mcq
    prompt: >-
      An agency followed every procedure that the APA and its own statute require for a rule.
      A reviewing judge thinks that more hearings would have been wise. May the court order them?
    options:
      - Yes, if the subject is highly technical
      - No, because rulemaking procedure is not reviewable
      - Yes, if the rule will have a large effect on the national economy
      - No, because courts may not add to the required procedures
    answer: No, because courts may not add to the required procedures
    explanation: >-
      Absent a constitutional requirement, extra procedures are left to the agency's discretion.
      Courts do review whether the required ones were followed.
    authority: Vermont Yankee Nuclear Power Corp. v. NRDC, 435 U.S. 519 (1978)
  - id: administrative-law-rulemaking-white-house-review
    kind: mcq
    prompt: >-
      Which office coordinates the White House's review of significant rules before executive
      agencies publish them?
    options:
      - The Administrative Office of the United States Courts
      - The Government Accountability Office
      - The Office of Information and Regulatory Affairs
      - The Office of the Federal Register
    answer: The Office of Information and Regulatory Affairs
    explanation: >-
      That office, part of the Office of Management and Budget, reviews significant rules and
      their costs and benefits. The Government Accountability Office works for Congress.
    authority: Exec. Order No. 12,866
