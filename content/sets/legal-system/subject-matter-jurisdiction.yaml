id: legal-system-subject-matter-jurisdiction
areaId: legal-system
title: Subject-matter jurisdiction
order: 5
isPremium: true
keyRules:
  - >-
    A federal court hears only cases that the Constitution and a statute authorize, and the parties
    cannot waive that limit.
  - >-
    A federal question must appear in the plaintiff's own claim, and no minimum amount is required.
  - >-
    Diversity jurisdiction requires that no plaintiff share a state with any defendant and that
    more than $75,000 be in controversy.
  - >-
    A defendant generally has 30 days to remove a state case that could have been filed in federal
    court, but a home-state defendant may not remove on diversity alone.
  - >-
    In a diversity case, a federal court applies state substantive law and federal procedure.
items:
  - id: legal-system-subject-matter-jurisdiction-subject-matter
    kind: term
    prompt: Subject-matter jurisdiction
    answer: A court's power to hear a particular type of case.
    explanation: It is distinct from the court's power over the parties, and both are needed.
    authority: U.S. Const. art. III, § 2
  - id: legal-system-subject-matter-jurisdiction-federal-question
    kind: term
    prompt: Federal question jurisdiction
    answer: >-
      The power to hear cases arising under the U.S. Constitution, acts of Congress or treaties.
    explanation: The parties' citizenship is irrelevant to it.
    authority: 28 U.S.C. § 1331
  - id: legal-system-subject-matter-jurisdiction-diversity
    kind: term
    prompt: Diversity jurisdiction
    answer: >-
      The federal power to hear large enough disputes between citizens of different states.
    explanation: It was meant to give out-of-state litigants a neutral forum.
    authority: 28 U.S.C. § 1332(a)
  - id: legal-system-subject-matter-jurisdiction-supplemental
    kind: term
    prompt: Supplemental jurisdiction
    answer: >-
      A federal court's power to hear an added claim because it is closely related to one properly
      before it.
    explanation: Older cases call it pendent or ancillary jurisdiction.
    authority: 28 U.S.C. § 1367(a)
  - id: legal-system-subject-matter-jurisdiction-exclusive
    kind: term
    prompt: Exclusive jurisdiction
    answer: The power of one court or court system, and no other, to hear a kind of case.
    explanation: Bankruptcy cases, for example, can be filed only in federal court.
    authority: 28 U.S.C. § 1334(a)
  - id: legal-system-subject-matter-jurisdiction-concurrent
    kind: term
    prompt: Concurrent jurisdiction
    answer: The power of two or more court systems to hear the same kind of case.
    explanation: When it exists, the plaintiff decides where the case begins.
    authority: Federal courts doctrine
  - id: legal-system-subject-matter-jurisdiction-removal
    kind: term
    prompt: Removal
    answer: A defendant's moving of a case from state court to federal court.
    explanation: A transfer, by contrast, moves a case between courts of the same system.
    authority: 28 U.S.C. § 1441(a)
  - id: legal-system-subject-matter-jurisdiction-domicile
    kind: term
    prompt: Domicile
    answer: The place where a person lives and intends to remain indefinitely.
    explanation: A person may have several residences but only one of these at a time.
    authority: Common law, majority rule
  - id: legal-system-subject-matter-jurisdiction-amount
    kind: term
    prompt: Amount in controversy
    answer: The dollar value of what is at stake in a lawsuit.
    explanation: For diversity purposes, it is figured without interest and costs.
    authority: 28 U.S.C. § 1332(a)
  - id: legal-system-subject-matter-jurisdiction-erie
    kind: term
    prompt: Erie doctrine
    answer: The rule that federal courts apply state substantive law to state-law claims.
    explanation: It discourages choosing a federal court just to get a different result.
    authority: Erie Railroad Co. v. Tompkins, 304 U.S. 64 (1938)
  - id: legal-system-subject-matter-jurisdiction-by-agreement
    kind: tf
    prompt: >-
      Parties can give a federal court subject-matter jurisdiction by agreeing to it in their
      contract.
    answer: false
    explanation: >-
      Subject-matter jurisdiction comes only from the Constitution and statutes. Parties may consent
      to personal jurisdiction and venue, but not to this.
    authority: Fed. R. Civ. P. 12(h)(3)
  - id: legal-system-subject-matter-jurisdiction-state-court-federal-claim
    kind: tf
    prompt: >-
      A state court may hear a claim under a federal statute unless Congress has made federal
      jurisdiction exclusive.
    answer: true
    explanation: >-
      State courts are presumed to share jurisdiction over federal claims, and they regularly
      hear federal civil rights suits.
    authority: Tafflin v. Levitt, 493 U.S. 455 (1990)
  - id: legal-system-subject-matter-jurisdiction-smaller-verdict
    kind: tf
    prompt: A federal court loses diversity jurisdiction if the jury awards less than $75,000.
    answer: false
    explanation: >-
      The amount claimed in good faith at filing controls. A smaller recovery may affect costs
      but does not undo jurisdiction.
    authority: 28 U.S.C. § 1332(b)
  - id: legal-system-subject-matter-jurisdiction-plaintiff-removal
    kind: tf
    prompt: >-
      A plaintiff who chose state court cannot remove the case, even after the defendant files
      a federal counterclaim.
    answer: true
    explanation: >-
      Only a defendant may remove, and facing a counterclaim does not turn the plaintiff into
      one.
    authority: 28 U.S.C. § 1441(a); Shamrock Oil & Gas Corp. v. Sheets, 313 U.S. 100 (1941)
  - id: legal-system-subject-matter-jurisdiction-former-spouses-tort
    kind: tf
    prompt: >-
      A federal court with diversity jurisdiction may hear a tort claim for damages between former
      spouses.
    answer: true
    explanation: >-
      The domestic relations exception is narrow. It keeps federal courts from issuing divorce,
      alimony and custody decrees, but it does not bar an ordinary damages suit between family
      members.
    authority: Ankenbrandt v. Richards, 504 U.S. 689 (1992)
  - id: legal-system-subject-matter-jurisdiction-exact-amount
    kind: mcq
    prompt: >-
      A citizen of Iowa sues a citizen of Kansas on a state-law claim for exactly $75,000, plus
      interest and costs. Is there diversity jurisdiction?
    options:
      - No, because the amount must exceed $75,000
      - No, because the claim arises under state law
      - Yes, because interest and costs are added to the claim
      - Yes, because the amount is at least $75,000
    answer: No, because the amount must exceed $75,000
    explanation: >-
      The amount in controversy must be more than $75,000, not counting interest and costs. A
      claim for exactly that sum falls a cent short.
    authority: 28 U.S.C. § 1332(a)
  - id: legal-system-subject-matter-jurisdiction-shared-state
    kind: mcq
    prompt: >-
      A Texas citizen sues an Oklahoma citizen and a Texas citizen for $500,000 under state law.
      Is there diversity jurisdiction?
    options:
      - No, because the two defendants are citizens of different states
      - No, because the plaintiff and one defendant share a state
      - Yes, because the amount is high enough
      - Yes, because one defendant is from another state
    answer: No, because the plaintiff and one defendant share a state
    explanation: >-
      Diversity must be complete, so no plaintiff may be a citizen of the same state as any defendant.
      One diverse defendant is not enough.
    authority: 28 U.S.C. § 1332(a); Strawbridge v. Curtiss, 7 U.S. 267 (1806)
  - id: legal-system-subject-matter-jurisdiction-corporate-citizenship
    kind: mcq
    prompt: >-
      A corporation is incorporated in Delaware, is directed from its headquarters in Illinois
      and makes most of its sales in Florida. For diversity purposes, where is it a citizen?
    options:
      - Delaware and Illinois
      - Delaware and Florida
      - Delaware only
      - Delaware, Illinois and Florida
    answer: Delaware and Illinois
    explanation: >-
      A corporation is a citizen of its state of incorporation and of its principal place of business.
      That place is where its officers direct it, not where it sells the most.
    authority: 28 U.S.C. § 1332(c)(1); Hertz Corp. v. Friend, 559 U.S. 77 (2010)
  - id: legal-system-subject-matter-jurisdiction-partnership-citizenship
    kind: mcq
    prompt: >-
      A limited partnership was formed in Nevada and has its office there. Its general partner
      is a Utah citizen, and its limited partner is an Idaho citizen. For diversity purposes,
      where is it a citizen?
    options:
      - Nevada, Utah and Idaho
      - Nevada only
      - Utah only
      - Utah and Idaho
    answer: Utah and Idaho
    explanation: >-
      An unincorporated entity ordinarily takes the citizenship of all its members, including
      limited partners. The state of formation and the main office would determine a
      corporation's citizenship.
    authority: Carden v. Arkoma Associates, 494 U.S. 185 (1990)
  - id: legal-system-subject-matter-jurisdiction-later-move
    kind: mcq
    prompt: >-
      A Maine citizen properly files a diversity suit against a Vermont citizen. Six months later,
      the plaintiff moves to Vermont for good. What happens to jurisdiction?
    options:
      - It ends unless the trial has already begun
      - It ends, because diversity must last until judgment
      - It continues only if the defendant consents
      - It continues, because citizenship is measured at filing
    answer: It continues, because citizenship is measured at filing
    explanation: >-
      Diversity is tested when the action is filed. A party's later move neither destroys nor
      creates it.
    authority: 28 U.S.C. § 1332(a); Federal courts doctrine
  - id: legal-system-subject-matter-jurisdiction-two-debts
    kind: mcq
    prompt: >-
      One plaintiff has two unrelated state-law claims, for $50,000 and $40,000, against one defendant
      from another state. Is the amount requirement for diversity met?
    options:
      - Yes, because one plaintiff may add up all claims against one defendant
      - No, because only claims from the same transaction may be added
      - No, because each claim must qualify by itself
      - Yes, because each claim is for more than $10,000
    answer: Yes, because one plaintiff may add up all claims against one defendant
    explanation: >-
      A single plaintiff may aggregate claims against a single defendant, related or not. Separate
      plaintiffs ordinarily may not add their claims together.
    authority: 28 U.S.C. § 1332(a); Federal courts doctrine
  - id: legal-system-subject-matter-jurisdiction-small-federal-claim
    kind: mcq
    prompt: >-
      An employee sues her employer for $4,000 under a federal wage statute. Both are citizens
      of Ohio. May a federal district court hear the case?
    options:
      - Yes, because any employment dispute may be heard there
      - Yes, because the claim arises under federal law
      - No, because the amount is too small
      - No, because the parties are citizens of the same state
    answer: Yes, because the claim arises under federal law
    explanation: >-
      Federal question jurisdiction needs neither a minimum amount nor diverse parties. Those
      requirements belong to diversity jurisdiction.
    authority: 28 U.S.C. § 1331
  - id: legal-system-subject-matter-jurisdiction-anticipated-defense
    kind: mcq
    prompt: >-
      A plaintiff sues a company from the same state for breach of contract. The complaint predicts
      that the company will rely on a federal statute as a defense. Is there federal question
      jurisdiction?
    options:
      - No, because the federal issue must be part of the plaintiff's own claim
      - Yes, because the complaint mentions a federal statute
      - Yes, as soon as the company pleads the defense
      - No, because the parties are from the same state
    answer: No, because the federal issue must be part of the plaintiff's own claim
    explanation: >-
      Under the well-pleaded complaint rule, a federal defense does not create jurisdiction, whether
      it is predicted or actually raised. The parties' shared citizenship rules out diversity
      jurisdiction but has no bearing on a federal question.
    authority: Louisville & Nashville Railroad Co. v. Mottley, 211 U.S. 149 (1908)
  - id: legal-system-subject-matter-jurisdiction-federal-only-claim
    kind: mcq
    prompt: Which claim may be brought only in federal court?
    options:
      - Police misconduct under 42 U.S.C. § 1983
      - Employment discrimination under Title VII
      - Copyright infringement
      - Trademark infringement under the Lanham Act
    answer: Copyright infringement
    explanation: >-
      State courts may not hear patent or copyright claims. Federal trademark claims appear in
      the same statute but are left open to state courts.
    authority: 28 U.S.C. § 1338(a)
  - id: legal-system-subject-matter-jurisdiction-related-state-claim
    kind: mcq
    prompt: >-
      A worker sues her employer in federal court under a federal discrimination statute. She
      adds a state-law claim based on the same firing. The parties are not diverse. May the court
      hear the state claim?
    options:
      - No, unless a state court first declines it
      - Yes, but only if it exceeds $75,000
      - Yes, because it is part of the same case or controversy
      - No, because it has no independent basis for jurisdiction
    answer: Yes, because it is part of the same case or controversy
    explanation: >-
      Supplemental jurisdiction covers claims that share a common core of facts with the federal
      claim. No independent basis or minimum amount is needed.
    authority: 28 U.S.C. § 1367(a)
  - id: legal-system-subject-matter-jurisdiction-home-state-defendant
    kind: mcq
    prompt: >-
      A Georgia citizen sues an Alabama citizen for $300,000 in an Alabama state court under state
      law. The defendant has been served. Is removal proper?
    options:
      - No, because state-law claims cannot be removed
      - Yes, because the plaintiff is from out of state
      - No, because the defendant is a citizen of the forum state
      - Yes, because the parties are diverse and the amount is enough
    answer: No, because the defendant is a citizen of the forum state
    explanation: >-
      A case may not be removed solely on diversity if a properly joined and served defendant
      is a citizen of the state where it was filed. That holds even though the plaintiff could
      have sued in federal court.
    authority: 28 U.S.C. § 1441(b)(2)
  - id: legal-system-subject-matter-jurisdiction-removal-paper
    kind: mcq
    prompt: >-
      A defendant has just been served with a state-court complaint that asserts a federal claim.
      How does it remove the case?
    options:
      - File a notice in the federal district court within 30 days
      - File a motion in the state court within 30 days
      - Obtain the plaintiff's written consent before answering
      - File a notice in the federal court of appeals within 21 days
    answer: File a notice in the federal district court within 30 days
    explanation: >-
      The defendant files a notice of removal in the district where the state case is pending, then
      notifies the other parties and the state court. It needs neither a court's permission nor the
      plaintiff's consent.
    authority: 28 U.S.C. § 1446(a), (b), (d)
  - id: legal-system-subject-matter-jurisdiction-holdout-defendant
    kind: mcq
    prompt: >-
      Three defendants have been properly joined and served in a state case that is removable
      only on diversity. Two want to remove, and one refuses. What is the result?
    options:
      - Removal is improper, because all of them must consent
      - Removal is proper, because a majority agrees
      - Removal is proper if the first one served agrees
      - Removal is proper for the two, and the third stays in state court
    answer: Removal is improper, because all of them must consent
    explanation: >-
      Every properly joined and served defendant must join in or consent to removal. The case
      is not split among willing and unwilling defendants.
    authority: 28 U.S.C. § 1446(b)(2)(A)
  - id: legal-system-subject-matter-jurisdiction-late-discovery
    kind: mcq
    prompt: >-
      A year after a case was removed, and before judgment, the federal judge notices that there
      was never any basis for federal jurisdiction. No party has objected. What must the judge
      do?
    options:
      - Remand the case to state court
      - Dismiss the case with prejudice
      - Transfer the case to another district court
      - Keep the case, since the objection was waived
    answer: Remand the case to state court
    explanation: >-
      A lack of subject-matter jurisdiction requires remand at any time before final judgment.
      The 30-day limit on seeking remand applies only to other defects.
    authority: 28 U.S.C. § 1447(c)
  - id: legal-system-subject-matter-jurisdiction-governing-law
    kind: mcq
    prompt: >-
      A federal court is hearing a negligence case under diversity jurisdiction. Which matter
      is governed by state law?
    options:
      - The time to answer the complaint
      - The standard for summary judgment
      - The number of interrogatories allowed
      - The statute of limitations
    answer: The statute of limitations
    explanation: >-
      Limitations periods are treated as substantive because they determine the outcome. Matters
      covered by the Federal Rules of Civil Procedure follow those rules.
    authority: Guaranty Trust Co. v. York, 326 U.S. 99 (1945)
  - id: legal-system-subject-matter-jurisdiction-conflicts-rules
    kind: mcq
    prompt: >-
      A diversity suit is filed in federal court in Oregon over an accident in Montana. Whose
      choice-of-law rules decide which state's tort law applies?
    options:
      - Those of the defendant's home state
      - Those of federal common law
      - Montana's
      - Oregon's
    answer: Oregon's
    explanation: >-
      A federal court uses the choice-of-law rules of the state where it sits. Those rules may
      well point to Montana's tort law, but Oregon's rules make that choice.
    authority: Klaxon Co. v. Stentor Electric Manufacturing Co., 313 U.S. 487 (1941)
