id: legal-system-remedies-and-adr
areaId: legal-system
title: Remedies and dispute resolution
order: 7
isPremium: true
keyRules:
  - >-
    Money damages are the usual legal remedy, and equitable relief is available only when they
    are inadequate.
  - >-
    A preliminary injunction requires likely success, likely irreparable harm, a favorable balance
    of hardships and consistency with the public interest.
  - >-
    Each side pays its own attorney's fees unless a statute, contract or recognized exception
    shifts them.
  - >-
    A mediator helps the parties reach their own agreement, while an arbitrator decides the dispute.
  - >-
    Courts enforce written arbitration agreements and set aside awards only on narrow grounds.
items:
  - id: legal-system-remedies-and-adr-preliminary-injunction
    kind: term
    prompt: Preliminary injunction
    answer: >-
      An order, issued after notice, that requires or forbids conduct until the case is decided.
    explanation: A permanent injunction comes only after a decision on the merits.
    authority: Fed. R. Civ. P. 65(a)
  - id: legal-system-remedies-and-adr-tro
    kind: term
    prompt: Temporary restraining order
    answer: >-
      A brief emergency directive, sometimes issued without notice, that preserves matters until
      a hearing.
    explanation: It is used when even a few days' delay would cause irreparable harm.
    authority: Fed. R. Civ. P. 65(b)
  - id: legal-system-remedies-and-adr-declaratory-judgment
    kind: term
    prompt: Declaratory judgment
    answer: >-
      A binding ruling that states the parties' rights without ordering anyone to act or pay.
    explanation: A federal court may issue one only in an actual controversy.
    authority: 28 U.S.C. § 2201(a)
  - id: legal-system-remedies-and-adr-laches
    kind: term
    prompt: Laches
    answer: >-
      An equitable defense based on a claimant's unreasonable delay that has harmed the other
      side.
    explanation: Unlike a statute of limitations, it has no fixed period.
    authority: Principles of equity
  - id: legal-system-remedies-and-adr-unclean-hands
    kind: term
    prompt: Unclean hands
    answer: An equitable defense based on the claimant's own misconduct in the matter at issue.
    explanation: Wrongdoing that is unrelated to the dispute does not count.
    authority: Principles of equity
  - id: legal-system-remedies-and-adr-american-rule
    kind: term
    prompt: American rule
    answer: The principle that each party pays its own attorney's fees, win or lose.
    explanation: Under the English rule, the loser pays.
    authority: Alyeska Pipeline Service Co. v. Wilderness Society, 421 U.S. 240 (1975)
  - id: legal-system-remedies-and-adr-mediation
    kind: term
    prompt: Mediation
    answer: >-
      A process in which a neutral person helps the parties negotiate their own settlement.
    explanation: >-
      It suits parties who must keep dealing with each other, such as business partners or parents.
    authority: Dispute resolution practice
  - id: legal-system-remedies-and-adr-arbitration
    kind: term
    prompt: Arbitration
    answer: >-
      A process in which a private neutral hears the evidence and issues a decision, usually a
      binding one.
    explanation: The decision is called an award.
    authority: 9 U.S.C. §§ 2, 9
  - id: legal-system-remedies-and-adr-summary-jury-trial
    kind: term
    prompt: Summary jury trial
    answer: >-
      A shortened presentation to a panel of citizens whose advisory verdict guides settlement
      talks.
    explanation: It shows the parties how ordinary jurors might react to the case.
    authority: Dispute resolution practice
  - id: legal-system-remedies-and-adr-minitrial
    kind: term
    prompt: Minitrial
    answer: >-
      A private, shortened presentation of each side's case to executives who have authority to
      settle.
    explanation: It is used mainly in disputes between businesses.
    authority: Dispute resolution practice
  - id: legal-system-remedies-and-adr-mediator-power
    kind: tf
    prompt: If the parties reach an impasse, a mediator may impose a settlement on them.
    answer: false
    explanation: >-
      A mediator has no power to decide. If the parties do not agree, they remain free to litigate.
    authority: Dispute resolution practice
  - id: legal-system-remedies-and-adr-state-courts-and-faa
    kind: tf
    prompt: >-
      The Federal Arbitration Act preempts a state law that singles out arbitration agreements
      for disfavor.
    answer: true
    explanation: >-
      A state may invalidate such agreements on grounds that apply to contracts generally, such
      as fraud or duress, but not under rules aimed at arbitration. The Act itself makes an
      exception for sexual assault and sexual harassment disputes.
    authority: 9 U.S.C. § 2
  - id: legal-system-remedies-and-adr-evidence-in-arbitration
    kind: tf
    prompt: >-
      Arbitrators must follow the Federal Rules of Evidence unless the parties agree otherwise.
    answer: false
    explanation: >-
      Court rules of evidence do not apply unless the parties choose them. Arbitrators commonly
      receive hearsay and give it the weight it deserves.
    authority: Dispute resolution practice
  - id: legal-system-remedies-and-adr-court-programs
    kind: tf
    prompt: >-
      Every federal district court must make at least one alternative dispute resolution process
      available in civil cases.
    answer: true
    explanation: >-
      A federal statute requires each district to provide such a process and to have litigants
      consider using it.
    authority: 28 U.S.C. §§ 651(b), 652(a)
  - id: legal-system-remedies-and-adr-both-remedies
    kind: tf
    prompt: >-
      A plaintiff may obtain both damages for past harm and an injunction against future harm
      in the same action.
    answer: true
    explanation: >-
      The two remedies address different losses, so awarding both is not a double recovery.
    authority: Fed. R. Civ. P. 8(a)(3), 18(a)
  - id: legal-system-remedies-and-adr-equitable-remedy
    kind: mcq
    prompt: Which remedy is equitable?
    options:
      - An award of punitive damages
      - An order to stop using a trade secret
      - An award of the cost of repairing a car
      - An award of lost wages in a negligence case
    answer: An order to stop using a trade secret
    explanation: >-
      An injunction is the classic equitable remedy, directing a person to act or refrain from
      acting. Damages, including punitive damages, are legal remedies.
    authority: Principles of equity
  - id: legal-system-remedies-and-adr-money-will-do
    kind: mcq
    prompt: >-
      A supplier seeks a preliminary injunction in federal court. Its only threatened loss is
      a calculable sum that the solvent defendant could pay after trial. Which requirement is
      missing?
    options:
      - Irreparable harm
      - Standing to sue
      - Likelihood of success
      - Notice to the defendant
    answer: Irreparable harm
    explanation: >-
      A loss that damages can fully repair is not irreparable. Even a strong case on the merits
      does not excuse this requirement.
    authority: Winter v. Natural Resources Defense Council, 555 U.S. 7 (2008)
  - id: legal-system-remedies-and-adr-order-without-notice
    kind: mcq
    prompt: >-
      A client needs a federal order today, without notice, to stop a demolition set for tomorrow
      morning. What must the papers include?
    options:
      - Proof that the summons and complaint have already been served
      - The opposing party's written waiver of a hearing
      - A transcript of live testimony from each of the client's witnesses
      - >-
        Sworn facts showing immediate irreparable injury, and counsel's certification about notice
    answer: >-
      Sworn facts showing immediate irreparable injury, and counsel's certification about notice
    explanation: >-
      The rule requires an affidavit or verified complaint, plus counsel's written account of
      efforts to give notice and why it should be excused. Prior service is not required.
    authority: Fed. R. Civ. P. 65(b)(1)
  - id: legal-system-remedies-and-adr-order-duration
    kind: mcq
    prompt: >-
      Unless it is extended, what is the longest that a federal temporary restraining order issued
      without notice may last?
    options:
      - 7 days
      - 21 days
      - 30 days
      - 14 days
    answer: 14 days
    explanation: >-
      The order expires within 14 days. The court may extend it for a like period for good cause,
      or longer if the restrained party consents.
    authority: Fed. R. Civ. P. 65(b)(2)
  - id: legal-system-remedies-and-adr-security
    kind: mcq
    prompt: >-
      A federal court grants a private plaintiff a preliminary injunction and requires a bond.
      What is the bond for?
    options:
      - To guarantee that the plaintiff will appear at trial
      - To cover the defendant's losses if it was wrongly enjoined
      - To prepay the court's cost of enforcement
      - To pay the plaintiff's damages if the defendant disobeys the order
    answer: To cover the defendant's losses if it was wrongly enjoined
    explanation: >-
      The security protects the restrained party against harm from an order that proves mistaken.
      Disobedience is dealt with through contempt.
    authority: Fed. R. Civ. P. 65(c)
  - id: legal-system-remedies-and-adr-daily-fine
    kind: mcq
    prompt: >-
      A company disobeys an injunction, and the judge fines it $1,000 for each further day until
      it complies. What is this sanction?
    options:
      - Civil contempt
      - Criminal contempt
      - Liquidated damages
      - Punitive damages
    answer: Civil contempt
    explanation: >-
      A sanction that the party can avoid by complying is coercive and therefore civil. Criminal
      contempt imposes a fixed punishment for past disobedience.
    authority: International Union, United Mine Workers v. Bagwell, 512 U.S. 821 (1994)
  - id: legal-system-remedies-and-adr-coverage-doubt
    kind: mcq
    prompt: >-
      An insurer and its policyholder dispute whether a policy covers a pending lawsuit. The insurer
      wants a court's answer before it refuses to defend. What should it seek?
    options:
      - A declaratory judgment
      - A writ of mandamus
      - An advisory opinion
      - A temporary restraining order
    answer: A declaratory judgment
    explanation: >-
      A declaration settles the parties' rights in a real dispute before either one breaches.
      It is binding, unlike an advisory opinion.
    authority: 28 U.S.C. § 2201(a)
  - id: legal-system-remedies-and-adr-official-refuses
    kind: mcq
    prompt: >-
      A county clerk refuses to record a document that the law plainly requires the clerk to record.
      No other remedy is adequate. Which writ fits?
    options:
      - Certiorari
      - Habeas corpus
      - Attachment
      - Mandamus
    answer: Mandamus
    explanation: >-
      Mandamus compels an official to perform a clear, nondiscretionary duty. Habeas corpus tests
      whether a person is being held lawfully.
    authority: Common law, majority rule
  - id: legal-system-remedies-and-adr-return-of-painting
    kind: mcq
    prompt: >-
      A client wants a specific painting back from a former friend who wrongfully refuses to return
      it. Which action seeks the item itself?
    options:
      - Replevin
      - Ejectment
      - Garnishment
      - Trover
    answer: Replevin
    explanation: >-
      Replevin recovers possession of personal property. Ejectment recovers land, and trover sought
      only the value of converted goods.
    authority: Common law, majority rule
  - id: legal-system-remedies-and-adr-traced-funds
    kind: mcq
    prompt: >-
      A bookkeeper embezzles $50,000 and buys stock that is now worth $90,000. Which remedy lets
      the employer claim the stock itself?
    options:
      - A judgment for nominal damages
      - Compensatory damages
      - A constructive trust
      - Reformation
    answer: A constructive trust
    explanation: >-
      A constructive trust gives the victim property traceable to the wrong, including its gain,
      to prevent unjust enrichment. Damages would give only a money claim for the loss.
    authority: Principles of equity
  - id: legal-system-remedies-and-adr-fee-recovery
    kind: mcq
    prompt: >-
      Which winning plaintiff is most likely to recover attorney's fees from the defendant?
    options:
      - One who proves a civil rights violation under 42 U.S.C. § 1983
      - One who proves ordinary negligence in a collision
      - One who proves a common-law trespass to land
      - One who proves breach of a contract that is silent on fees
    answer: One who proves a civil rights violation under 42 U.S.C. § 1983
    explanation: >-
      A federal statute authorizes fees for prevailing civil rights plaintiffs. A contract claim
      carries fees only if the contract or a statute provides for them.
    authority: 42 U.S.C. § 1988(b)
  - id: legal-system-remedies-and-adr-suit-despite-clause
    kind: mcq
    prompt: >-
      A supplier sues in federal court although its commercial contract has a valid clause requiring
      arbitration of the dispute. The defendant wants to arbitrate. What should it do?
    options:
      - Move promptly to compel arbitration and stay the suit
      - Move to dismiss the suit for lack of personal jurisdiction
      - Litigate first, and demand arbitration if it loses
      - Ignore the suit and begin the arbitration
    answer: Move promptly to compel arbitration and stay the suit
    explanation: >-
      The court will stay the case and send the dispute to arbitration on request. A party that
      litigates instead can waive the right, and one that ignores the suit risks default.
    authority: 9 U.S.C. §§ 3, 4
  - id: legal-system-remedies-and-adr-vacating-award
    kind: mcq
    prompt: Under the Federal Arbitration Act, which is a ground for vacating an award?
    options:
      - The arbitrator misjudged a witness's credibility
      - The arbitrator showed evident partiality
      - The arbitrator awarded more than a jury would have
      - The arbitrator gave no written reasons
    answer: The arbitrator showed evident partiality
    explanation: >-
      The grounds are fraud, partiality, serious procedural misconduct and exceeding the arbitrator's
      powers. Mistakes in weighing the evidence are not reviewed.
    authority: 9 U.S.C. § 10(a)
  - id: legal-system-remedies-and-adr-unpaid-award
    kind: mcq
    prompt: >-
      A client wins a binding arbitration award, but the loser will not pay. What is the next
      step toward seizing the loser's assets?
    options:
      - File a new suit and prove the claim again
      - Deliver the award directly to the sheriff
      - Ask a court to confirm the award and enter judgment
      - Ask the arbitrator to issue a writ of execution
    answer: Ask a court to confirm the award and enter judgment
    explanation: >-
      Confirmation turns the award into a judgment that can be enforced like any other. An arbitrator
      has no power to issue execution.
    authority: 9 U.S.C. §§ 9, 13
  - id: legal-system-remedies-and-adr-private-session
    kind: mcq
    prompt: >-
      During a mediation, the mediator meets with each side separately to explore its real interests.
      What is such a meeting called?
    options:
      - A deposition
      - A sidebar
      - A caucus
      - An in camera review
    answer: A caucus
    explanation: >-
      In a caucus, a party can speak frankly and control what is passed to the other side. A sidebar
      is a conference with the judge during trial.
    authority: Dispute resolution practice
  - id: legal-system-remedies-and-adr-early-assessment
    kind: mcq
    prompt: >-
      Soon after suit is filed, both sides want an experienced lawyer's nonbinding opinion of
      the strengths and value of the case. Which process fits best?
    options:
      - Early neutral evaluation
      - Facilitative mediation
      - A motion for summary judgment
      - Binding arbitration
    answer: Early neutral evaluation
    explanation: >-
      An evaluator hears short presentations and gives a frank assessment. A facilitative mediator
      guides the discussion but avoids offering opinions on the merits.
    authority: 28 U.S.C. § 651(a)
