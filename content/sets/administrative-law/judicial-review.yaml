id: administrative-law-judicial-review
areaId: administrative-law
title: Judicial review of agency action
order: 4
isPremium: true
keyRules:
  - >-
    Final agency action is presumed reviewable unless a statute precludes review or the matter
    is committed to agency discretion by law.
  - >-
    A challenger must be adversely affected and must first use any agency appeals that a statute
    or valid rule requires.
  - >-
    Courts use independent judgment on the meaning of a statute and no longer defer to an agency
    merely because the statute is ambiguous.
  - >-
    Findings from a formal hearing need substantial evidence, and agency action may not be arbitrary
    or capricious.
  - >-
    A court judges agency action on the record that was before the agency and on the reasons that
    the agency gave.
items:
  - id: administrative-law-judicial-review-exhaustion
    kind: term
    prompt: Exhaustion of remedies
    answer: >-
      The requirement that a party use the available appeals within an agency before going to
      court.
    explanation: It lets the agency correct its own mistakes and build a record.
    authority: Administrative law doctrine
  - id: administrative-law-judicial-review-final-action
    kind: term
    prompt: Final agency action
    answer: >-
      A decision that completes a regulator's process and fixes rights or has legal consequences.
    explanation: Tentative or intermediate steps are reviewed only along with it.
    authority: 5 U.S.C. § 704; Bennett v. Spear, 520 U.S. 154 (1997)
  - id: administrative-law-judicial-review-arbitrary-capricious
    kind: term
    prompt: Arbitrary and capricious test
    answer: >-
      The standard that asks whether an agency considered the relevant factors and explained its
      choice rationally.
    explanation: It is the usual standard for informal rules and informal adjudications.
    authority: 5 U.S.C. § 706(2)(A)
  - id: administrative-law-judicial-review-substantial-evidence
    kind: term
    prompt: Substantial evidence
    answer: >-
      Enough relevant proof for a reasonable mind to accept as adequate to support a finding.
    explanation: It is more than a scintilla but may be less than a preponderance.
    authority: 5 U.S.C. § 706(2)(E)
  - id: administrative-law-judicial-review-record
    kind: term
    prompt: Administrative record
    answer: The materials that were before an agency when it made the decision under review.
    explanation: The agency compiles it and files it with the reviewing court.
    authority: 5 U.S.C. § 706
  - id: administrative-law-judicial-review-primary-jurisdiction
    kind: term
    prompt: Primary jurisdiction
    answer: >-
      The doctrine under which a court pauses a lawsuit so that an agency can first address an
      issue in its field.
    explanation: It applies to cases that are properly begun in court, unlike exhaustion.
    authority: United States v. Western Pacific Railroad Co., 352 U.S. 59 (1956)
  - id: administrative-law-judicial-review-major-questions
    kind: term
    prompt: Major questions doctrine
    answer: >-
      The rule that an agency needs clear authority from Congress for action of vast economic
      and political significance.
    explanation: A vague or seldom-used provision will not support such a claim of power.
    authority: West Virginia v. EPA, 597 U.S. 697 (2022)
  - id: administrative-law-judicial-review-zone-of-interests
    kind: term
    prompt: Zone of interests
    answer: >-
      The range of concerns that a statute arguably protects or regulates, within which a challenger
      must fall.
    explanation: The test is not demanding, and competitors often satisfy it.
    authority: 5 U.S.C. § 702
  - id: administrative-law-judicial-review-petition-for-review
    kind: term
    prompt: Petition for review
    answer: The filing that begins a direct challenge to an agency order in a court of appeals.
    explanation: It takes the place of a notice of appeal and is filed with the circuit clerk.
    authority: Fed. R. App. P. 15(a)
  - id: administrative-law-judicial-review-skidmore
    kind: term
    prompt: Skidmore respect
    answer: >-
      The weight that a court gives an agency's view according to its thoroughness, consistency
      and persuasiveness.
    explanation: The agency's view can inform the court but does not control it.
    authority: Skidmore v. Swift & Co., 323 U.S. 134 (1944)
  - id: administrative-law-judicial-review-silent-statute
    kind: tf
    prompt: >-
      A federal agency's action can be reviewed in court only if the agency's own statute expressly
      provides for review.
    answer: false
    explanation: >-
      The APA supplies a general right of review, and courts presume that it is available unless
      Congress has shown otherwise.
    authority: 5 U.S.C. §§ 701(a), 702, 704
  - id: administrative-law-judicial-review-damages
    kind: tf
    prompt: The APA's waiver of sovereign immunity does not extend to claims for money damages.
    answer: true
    explanation: >-
      The waiver covers other relief, such as injunctions and declarations. A damages claim needs
      another statute, such as the Federal Tort Claims Act.
    authority: 5 U.S.C. § 702
  - id: administrative-law-judicial-review-automatic-stay
    kind: tf
    prompt: Filing a court challenge under the APA automatically suspends the agency's action.
    answer: false
    explanation: >-
      The action stays in effect unless the agency postpones it or the court grants a stay to
      prevent irreparable injury.
    authority: 5 U.S.C. § 705
  - id: administrative-law-judicial-review-harmless-mistake
    kind: tf
    prompt: >-
      A court may uphold agency action despite a procedural mistake that caused no prejudice.
    answer: true
    explanation: >-
      The APA directs courts to take account of the rule of prejudicial error, so harmless mistakes
      do not require reversal.
    authority: 5 U.S.C. § 706
  - id: administrative-law-judicial-review-earlier-holdings
    kind: tf
    prompt: >-
      Decisions that upheld specific regulations under Chevron remain precedent even though Chevron
      has been overruled.
    answer: true
    explanation: >-
      The Supreme Court said that those holdings are still subject to statutory stare decisis.
      Reliance on Chevron is not by itself a reason to overrule them.
    authority: Loper Bright Enterprises v. Raimondo, 603 U.S. 369 (2024)
  - id: administrative-law-judicial-review-ambiguous-statute
    kind: mcq
    prompt: >-
      An agency and a company offer competing, reasonable readings of an ambiguous federal statute.
      How does a reviewing court decide between them today?
    options:
      - It accepts the company's reading because the statute is unclear
      - It uses its own judgment to find the best reading
      - It sends the question to Congress for clarification
      - It accepts the agency's reading because it is reasonable
    answer: It uses its own judgment to find the best reading
    explanation: >-
      Courts must decide what a statute means, though they may find the agency's view persuasive.
      Deferring to any reasonable agency reading was the Chevron rule, overruled in 2024.
    authority: Loper Bright Enterprises v. Raimondo, 603 U.S. 369 (2024)
  - id: administrative-law-judicial-review-own-regulation
    kind: mcq
    prompt: >-
      An agency asks a court to defer to its reading of its own regulation. What must the court
      find first?
    options:
      - Congress has approved the reading
      - The reading is as old as the regulation
      - The reading was adopted through notice and comment
      - >-
        The regulation is genuinely ambiguous after the usual tools of interpretation are applied
    answer: >-
      The regulation is genuinely ambiguous after the usual tools of interpretation are applied
    explanation: >-
      Deference is possible only for real ambiguity, and the reading must also be reasonable,
      authoritative and considered. It need not have gone through notice and comment.
    authority: Kisor v. Wilkie, 588 U.S. 558 (2019)
  - id: administrative-law-judicial-review-skipped-appeal
    kind: mcq
    prompt: >-
      A statute requires an appeal to an agency's review board before suit. A client who lost
      before the hearing officer sues at once, and the agency objects. What is the likely result?
    options:
      - A new trial of the facts in court
      - Dismissal for failure to exhaust
      - Dismissal for mootness
      - Review of the hearing officer's legal rulings only
    answer: Dismissal for failure to exhaust
    explanation: >-
      A required agency appeal must be completed before a court will act. The dispute is still
      live, so mootness is not the problem.
    authority: 5 U.S.C. § 704
  - id: administrative-law-judicial-review-optional-reconsideration
    kind: mcq
    prompt: >-
      A client receives a final agency order. The agency's rules permit, but do not require, a
      request for reconsideration, and no statute requires one. May the client seek APA review
      now?
    options:
      - Yes, but only with the agency's consent
      - No, because every available step must be tried
      - Yes, because an optional step need not be taken
      - No, unless the client proves that the request would be futile
    answer: Yes, because an optional step need not be taken
    explanation: >-
      Under the APA, courts may not demand more exhaustion than a statute or qualifying agency
      rule requires. The client therefore has no need to show futility.
    authority: 5 U.S.C. § 704; Darby v. Cisneros, 509 U.S. 137 (1993)
  - id: administrative-law-judicial-review-reviewable-step
    kind: mcq
    prompt: Which federal agency action is most likely to be reviewable now?
    options:
      - A staff recommendation that the commissioners revoke a license
      - A complaint that opens an enforcement hearing
      - An order denying a permit after all agency appeals
      - A notice of proposed rulemaking
    answer: An order denying a permit after all agency appeals
    explanation: >-
      A completed denial ends the agency's process and determines rights. A complaint imposes
      the burden of defending, but it only begins the process.
    authority: 5 U.S.C. § 704
  - id: administrative-law-judicial-review-declined-enforcement
    kind: mcq
    prompt: >-
      A client asks a federal agency to bring an enforcement action against a competitor. The
      agency declines, citing other priorities. How will a court treat that decision?
    options:
      - As presumptively unreviewable
      - As reviewable de novo
      - As reviewable for substantial evidence
      - As invalid unless a hearing was held
    answer: As presumptively unreviewable
    explanation: >-
      A decision not to enforce is generally committed to agency discretion. The presumption can
      be overcome if the statute sets guidelines that limit that discretion.
    authority: 5 U.S.C. § 701(a)(2); Heckler v. Chaney, 470 U.S. 821 (1985)
  - id: administrative-law-judicial-review-unexplained-reversal
    kind: mcq
    prompt: >-
      An agency rescinds a safety rule without addressing its own earlier findings or an obvious
      alternative. On which ground is a court most likely to set the rescission aside?
    options:
      - Agencies may not reverse their policies
      - It is arbitrary and capricious
      - It is a taking of private property
      - It violates the nondelegation doctrine
    answer: It is arbitrary and capricious
    explanation: >-
      An agency may change course, but it must consider the important aspects of the problem and
      give a reasoned explanation.
    authority: Motor Vehicle Manufacturers Association v. State Farm, 463 U.S. 29 (1983)
  - id: administrative-law-judicial-review-conflicting-experts
    kind: mcq
    prompt: >-
      After a formal hearing, an agency credits one of two qualified experts, and the whole record
      reasonably supports either view. The reviewing judge finds the other expert more convincing.
      What should the court do?
    options:
      - Appoint a third expert to break the tie
      - Hear both experts testify in court
      - Uphold the finding
      - Substitute its own finding
    answer: Uphold the finding
    explanation: >-
      A finding that is supported by substantial evidence stands even if the court would have
      decided differently. The court does not reweigh the evidence.
    authority: 5 U.S.C. § 706(2)(E)
  - id: administrative-law-judicial-review-contrary-evidence
    kind: mcq
    prompt: In reviewing a finding for substantial evidence, what must a court examine?
    options:
      - The whole record, including evidence that cuts against the finding
      - Only the evidence that supports the finding
      - The record, together with any new evidence that the parties offer in court
      - Only the evidence that the agency cited in its decision
    answer: The whole record, including evidence that cuts against the finding
    explanation: >-
      Evidence is substantial only in light of whatever fairly detracts from it. Looking at the
      supporting evidence alone is not enough.
    authority: Universal Camera Corp. v. NLRB, 340 U.S. 474 (1951)
  - id: administrative-law-judicial-review-new-rationale
    kind: mcq
    prompt: >-
      An agency's stated reason for an order is legally wrong. In court, its lawyers offer a different
      reason that the agency never considered. What should the court ordinarily do?
    options:
      - Uphold the order on any ground that the record would support
      - Hold a trial on the new reason
      - Uphold the order if the new reason is sound
      - Judge the order only on the reason that the agency gave
    answer: Judge the order only on the reason that the agency gave
    explanation: >-
      A discretionary agency decision stands or falls on its original grounds, and the usual course
      is to remand. That differs from review of a trial court, which may be affirmed on other
      grounds.
    authority: SEC v. Chenery Corp., 318 U.S. 80 (1943)
  - id: administrative-law-judicial-review-missed-deadline
    kind: mcq
    prompt: >-
      A statute requires an agency to decide a client's application within 180 days. Four years
      have passed with no decision. What relief does the APA offer?
    options:
      - Damages for the period of delay
      - Transfer of the application to another agency
      - An order compelling the agency to act
      - An order granting the application
    answer: An order compelling the agency to act
    explanation: >-
      A court may compel action that is unlawfully withheld or unreasonably delayed. It orders
      the agency to decide but does not dictate the result.
    authority: 5 U.S.C. § 706(1)
  - id: administrative-law-judicial-review-beyond-authority
    kind: mcq
    prompt: >-
      A statute authorizes an agency to regulate only meat and poultry. After full notice and
      comment, it issues a sensible rule on bottled juice. What should a reviewing court do?
    options:
      - Uphold the rule because it is reasonable
      - Uphold the rule because the procedures were followed
      - Send the rule back for a formal hearing
      - Set the rule aside as exceeding the agency's statutory authority
    answer: Set the rule aside as exceeding the agency's statutory authority
    explanation: >-
      An agency has only the power that Congress gave it. Proper procedure and good policy cannot
      supply missing authority.
    authority: 5 U.S.C. § 706(2)(C)
  - id: administrative-law-judicial-review-default-forum
    kind: mcq
    prompt: >-
      A client wants APA review of a final agency action, and no statute names a particular court.
      Where should the case be filed?
    options:
      - The D.C. Circuit
      - The Court of Federal Claims
      - A federal district court
      - A regional court of appeals
    answer: A federal district court
    explanation: >-
      The district courts hear such cases under federal question jurisdiction. A case starts in
      a court of appeals only when a statute says so.
    authority: 5 U.S.C. § 703; 28 U.S.C. § 1331
  - id: administrative-law-judicial-review-new-business
    kind: mcq
    prompt: >-
      A business that opened last year is injured by a federal rule issued ten years ago. Only
      the general six-year limitations period applies to its APA suit. When did that period begin?
    options:
      - When the rule first injured the business
      - When the rule took effect
      - When the comment period on the proposed rule closed
      - When the rule was published
    answer: When the rule first injured the business
    explanation: >-
      An APA claim accrues when the plaintiff is injured by final agency action. The publication
      date controls only under statutes that measure time from it.
    authority: 28 U.S.C. § 2401(a); Corner Post, Inc. v. Board of Governors, 603 U.S. 799 (2024)
  - id: administrative-law-judicial-review-before-enforcement
    kind: mcq
    prompt: >-
      A final rule forces drug makers either to relabel their products now at great cost or to
      risk serious penalties. Their challenge is purely legal. Must they wait to be prosecuted?
    options:
      - Yes, because a rule is not final until it is enforced
      - No, because anyone may challenge a rule at any time
      - Yes, because they have not yet paid a penalty
      - No, because the issue is fit for decision and delay would cause hardship
    answer: No, because the issue is fit for decision and delay would cause hardship
    explanation: >-
      A pre-enforcement challenge is ripe when the issue is fit for review and waiting would impose
      real hardship. A rule can be final before it is ever enforced.
    authority: Abbott Laboratories v. Gardner, 387 U.S. 136 (1967)
  - id: administrative-law-judicial-review-fees-from-government
    kind: mcq
    prompt: >-
      A small business that meets the size limits wins its suit to set aside a federal agency's
      order. Under the Equal Access to Justice Act, what would defeat its request for attorney's
      fees?
    options:
      - The government did not act in bad faith
      - The business recovered no money damages
      - The government's position was substantially justified
      - The business had already paid its lawyers from its own funds
    answer: The government's position was substantially justified
    explanation: >-
      An eligible prevailing party recovers fees unless the government's position was substantially
      justified or special circumstances make an award unjust. Bad faith need not be shown.
    authority: 28 U.S.C. § 2412(d)(1)(A)
