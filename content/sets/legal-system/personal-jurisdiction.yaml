id: legal-system-personal-jurisdiction
areaId: legal-system
title: Personal jurisdiction and justiciability
order: 6
isPremium: true
keyRules:
  - >-
    A court's power over an out-of-state defendant requires both statutory authority and consistency
    with due process.
  - >-
    Specific jurisdiction requires purposeful contacts with the state and a claim that arises
    from or relates to them.
  - >-
    A defendant may be sued on any claim where it is at home, and an individual also where personally
    served.
  - >-
    A federal plaintiff needs a concrete injury that the defendant caused and that a court can
    redress.
  - >-
    Federal courts decide only live disputes, not those that are premature, already over or committed
    to another branch.
items:
  - id: legal-system-personal-jurisdiction-in-personam
    kind: term
    prompt: In personam jurisdiction
    answer: >-
      A court's power to bind a particular defendant and impose obligations on that defendant.
    explanation: >-
      It is also called personal jurisdiction, and it is needed for an ordinary money judgment
      or injunction.
    authority: International Shoe Co. v. Washington, 326 U.S. 310 (1945)
  - id: legal-system-personal-jurisdiction-in-rem
    kind: term
    prompt: In rem jurisdiction
    answer: >-
      A court's power to decide everyone's rights in property located within its territory.
    explanation: A forfeiture action against a seized vessel is an example.
    authority: Shaffer v. Heitner, 433 U.S. 186 (1977)
  - id: legal-system-personal-jurisdiction-long-arm
    kind: term
    prompt: Long-arm statute
    answer: A state law that lets its courts reach nonresident defendants.
    explanation: Some list qualifying acts, while others extend as far as the Constitution allows.
    authority: State civil procedure, majority rule
  - id: legal-system-personal-jurisdiction-minimum-contacts
    kind: term
    prompt: Minimum contacts
    answer: >-
      The ties to a state that due process requires before a nonresident can be sued there.
    explanation: They must be enough that the suit does not offend fair play and substantial justice.
    authority: International Shoe Co. v. Washington, 326 U.S. 310 (1945)
  - id: legal-system-personal-jurisdiction-standing
    kind: term
    prompt: Standing
    answer: A plaintiff's personal stake in a dispute, sufficient to bring it before a court.
    explanation: It asks whether this is the right person to sue, not whether the claim will win.
    authority: Lujan v. Defenders of Wildlife, 504 U.S. 555 (1992)
  - id: legal-system-personal-jurisdiction-ripeness
    kind: term
    prompt: Ripeness
    answer: The requirement that a dispute have developed enough to be ready for decision.
    explanation: Courts weigh the fitness of the issues and the hardship of waiting.
    authority: Abbott Laboratories v. Gardner, 387 U.S. 136 (1967)
  - id: legal-system-personal-jurisdiction-mootness
    kind: term
    prompt: Mootness
    answer: The condition of a case in which later events have ended the live dispute.
    explanation: A controversy must exist at every stage, including on appeal.
    authority: U.S. Const. art. III, § 2
  - id: legal-system-personal-jurisdiction-advisory-opinion
    kind: term
    prompt: Advisory opinion
    answer: A court's answer to a legal question that is posed outside any actual lawsuit.
    explanation: Federal courts may not give one, though some state supreme courts may.
    authority: U.S. Const. art. III, § 2
  - id: legal-system-personal-jurisdiction-political-question
    kind: term
    prompt: Political question
    answer: >-
      An issue that courts will not decide because it is committed to the elected branches.
    explanation: A case does not become one merely because it is politically controversial.
    authority: Baker v. Carr, 369 U.S. 186 (1962)
  - id: legal-system-personal-jurisdiction-abstention
    kind: term
    prompt: Abstention
    answer: >-
      A federal court's declining to use its jurisdiction, out of deference to state courts.
    explanation: >-
      It is the exception, since federal courts ordinarily must hear cases properly before them.
    authority: Younger v. Harris, 401 U.S. 37 (1971)
  - id: legal-system-personal-jurisdiction-plaintiff-contacts
    kind: tf
    prompt: A plaintiff must have minimum contacts with a state in order to sue there.
    answer: false
    explanation: >-
      The minimum contacts test protects defendants. A plaintiff submits to the court's power
      by filing there.
    authority: Keeton v. Hustler Magazine, Inc., 465 U.S. 770 (1984)
  - id: legal-system-personal-jurisdiction-physical-entry
    kind: tf
    prompt: >-
      A defendant can be subject to personal jurisdiction in a state without ever having set foot
      there.
    answer: true
    explanation: >-
      Deliberately directing business or other conduct at the state can be enough, as with a long-term
      contract with a company based there.
    authority: Burger King Corp. v. Rudzewicz, 471 U.S. 462 (1985)
  - id: legal-system-personal-jurisdiction-federal-reach
    kind: tf
    prompt: >-
      In an ordinary diversity case, a federal district court has personal jurisdiction over anyone
      who lives in the United States.
    answer: false
    explanation: >-
      A federal court usually has only the reach of the courts of the state where it sits. Nationwide
      reach requires a federal statute or a special rule.
    authority: Fed. R. Civ. P. 4(k)(1)
  - id: legal-system-personal-jurisdiction-own-motion
    kind: tf
    prompt: >-
      A federal court must dismiss a case for lack of Article III standing even if no party raises
      the issue.
    answer: true
    explanation: >-
      Standing is part of the court's constitutional power to decide, so it cannot be waived.
    authority: U.S. Const. art. III, § 2
  - id: legal-system-personal-jurisdiction-statutory-violation
    kind: tf
    prompt: >-
      A defendant's violation of a federal statute gives a plaintiff Article III standing even
      without concrete harm.
    answer: false
    explanation: >-
      Congress may create a right to sue, but the plaintiff must still have suffered a concrete
      injury.
    authority: TransUnion LLC v. Ramirez, 594 U.S. 413 (2021)
  - id: legal-system-personal-jurisdiction-visiting-driver
    kind: mcq
    prompt: >-
      A Nevada driver on her only trip to Utah injures a pedestrian there and goes home. Utah's
      long-arm statute covers the claim. May a Utah court hear the pedestrian's suit against her?
    options:
      - Yes, because the claim arises from her conduct in Utah
      - No, because she must be sued where she lives
      - Yes, because a plaintiff may sue wherever the plaintiff lives
      - No, because a single visit cannot be a sufficient contact
    answer: Yes, because the claim arises from her conduct in Utah
    explanation: >-
      One purposeful act in a state can support specific jurisdiction over a claim arising from
      it. She need not live in Utah or have continuous contacts with it.
    authority: International Shoe Co. v. Washington, 326 U.S. 310 (1945)
  - id: legal-system-personal-jurisdiction-at-home
    kind: mcq
    prompt: >-
      A retailer is incorporated in Delaware, is headquartered in Minnesota and has stores in
      every state. Apart from consent, where may it be sued on a claim that has no connection
      to the forum?
    options:
      - In the state where the plaintiff lives
      - In Delaware only
      - In Delaware or Minnesota
      - In any state where it has a store
    answer: In Delaware or Minnesota
    explanation: >-
      General jurisdiction exists where a corporation is at home, ordinarily its state of incorporation
      and its principal place of business. Doing substantial business in a state is not enough.
    authority: Daimler AG v. Bauman, 571 U.S. 117 (2014)
  - id: legal-system-personal-jurisdiction-served-on-vacation
    kind: mcq
    prompt: >-
      A New Jersey resident is handed a California summons while voluntarily visiting California
      for three days. The suit is unrelated to the visit. Does the California court have personal
      jurisdiction?
    options:
      - Yes, because he was personally served while present in the state
      - Yes, because a visit makes him at home in the state
      - No, because he is not domiciled there
      - No, because the suit does not arise from the visit
    answer: Yes, because he was personally served while present in the state
    explanation: >-
      Personal service on an individual who is voluntarily in the state is a traditional and sufficient
      basis. The claim need not relate to the visit.
    authority: Burnham v. Superior Court, 495 U.S. 604 (1990)
  - id: legal-system-personal-jurisdiction-buyer-takes-car
    kind: mcq
    prompt: >-
      A New York dealer sells cars only locally. A buyer drives one to Oklahoma, is injured there
      and sues the dealer in Oklahoma. Why is personal jurisdiction lacking?
    options:
      - A product claim must be filed where the sale occurred
      - The dealer did not purposefully direct activity at Oklahoma
      - The buyer was not an Oklahoma citizen at the time
      - The dealer could not foresee that a car would leave New York
    answer: The dealer did not purposefully direct activity at Oklahoma
    explanation: >-
      The contacts must be the defendant's own, not the buyer's unilateral act. That a car might
      foreseeably travel there is not enough.
    authority: World-Wide Volkswagen Corp. v. Woodson, 444 U.S. 286 (1980)
  - id: legal-system-personal-jurisdiction-marketed-model
    kind: mcq
    prompt: >-
      An automaker heavily advertises, sells and services a model in Montana. A resident is injured
      there by a car of that model first sold in another state. May she sue the automaker in Montana?
    options:
      - Yes, because her claim relates to its business in the state
      - Yes, because a national company is at home in every state
      - No, because the car was designed and built elsewhere
      - No, because that car was first sold elsewhere
    answer: Yes, because her claim relates to its business in the state
    explanation: >-
      Specific jurisdiction covers claims that arise from or relate to the defendant's forum activities.
      The particular car need not have been sold there.
    authority: Ford Motor Co. v. Montana Eighth Judicial District Court, 592 U.S. 351 (2021)
  - id: legal-system-personal-jurisdiction-agreed-forum
    kind: mcq
    prompt: >-
      An Oregon business with no other Florida ties signs a fairly negotiated contract submitting
      to suit in Florida's courts. It is later sued there on the contract. What is the basis for
      personal jurisdiction?
    options:
      - Physical presence
      - Attachment of property
      - Domicile
      - Consent
    answer: Consent
    explanation: >-
      Personal jurisdiction is a personal right that a party may give up in advance. No presence
      in the state is needed when consent is valid.
    authority: Burger King Corp. v. Rudzewicz, 471 U.S. 462 (1985)
  - id: legal-system-personal-jurisdiction-statute-falls-short
    kind: mcq
    prompt: >-
      Jurisdiction over a nonresident would satisfy due process, but the state's long-arm statute
      does not cover the defendant's conduct. No other basis exists. What should the state court
      do on a timely objection?
    options:
      - Proceed, because either test is enough
      - Transfer the case to the defendant's home state
      - Dismiss, because both the statute and due process must be satisfied
      - Proceed, because the Constitution overrides the statute
    answer: Dismiss, because both the statute and due process must be satisfied
    explanation: >-
      Due process sets the outer limit, but a state need not go that far. The Constitution permits
      jurisdiction without conferring it.
    authority: State civil procedure, majority rule
  - id: legal-system-personal-jurisdiction-unrelated-property
    kind: mcq
    prompt: >-
      A nonresident's only tie to a state is some stock that is deemed to be located there. A
      plaintiff attaches the stock to sue on an unrelated claim. Is that enough for jurisdiction?
    options:
      - No, because only real property can support jurisdiction
      - Yes, up to the value of the stock
      - No, because the minimum contacts test still applies
      - Yes, for the full amount of the claim
    answer: No, because the minimum contacts test still applies
    explanation: >-
      The mere presence of property unrelated to the claim does not support jurisdiction. Older
      law allowed such a suit up to the property's value.
    authority: Shaffer v. Heitner, 433 U.S. 186 (1977)
  - id: legal-system-personal-jurisdiction-absent-judgment
    kind: mcq
    prompt: >-
      A defendant with no ties to a state never appears in a suit there, and a default judgment
      is entered. The plaintiff seeks to enforce it in the defendant's home state. What may the
      defendant argue?
    options:
      - The first court applied the wrong state's law
      - The first court misjudged the amount of the plaintiff's damages
      - The judgment is void for lack of personal jurisdiction
      - Nothing, because the default waived all objections
    answer: The judgment is void for lack of personal jurisdiction
    explanation: >-
      A defendant who never appeared may attack jurisdiction when enforcement is sought. The merits,
      including damages, cannot be reopened.
    authority: Pennoyer v. Neff, 95 U.S. 714 (1878)
  - id: legal-system-personal-jurisdiction-temporary-absence
    kind: mcq
    prompt: >-
      A woman domiciled in Colorado is working in Wyoming for six months. She is sued in Colorado
      on a claim that arose elsewhere and is properly served in Wyoming. Does Colorado have personal
      jurisdiction?
    options:
      - No, because the claim arose outside the state
      - No, because she was served outside the state
      - Yes, because a state summons is valid nationwide
      - Yes, because it remains her domicile
    answer: Yes, because it remains her domicile
    explanation: >-
      A state may hear any claim against its own domiciliary, even during an absence. Service
      outside the state gives the required notice.
    authority: Milliken v. Meyer, 311 U.S. 457 (1940)
  - id: legal-system-personal-jurisdiction-concerned-taxpayer
    kind: mcq
    prompt: >-
      A citizen sues in federal court, claiming only that a federal highway program wastes her
      tax dollars and violates a statute. Why will the case be dismissed?
    options:
      - Her claim has become moot
      - She has only a generalized grievance
      - She has sued for less than the required amount
      - Federal programs are immune from court review
    answer: She has only a generalized grievance
    explanation: >-
      An interest shared with all taxpayers is not a particularized injury. No minimum amount
      applies to a federal question.
    authority: Frothingham v. Mellon, 262 U.S. 447 (1923)
  - id: legal-system-personal-jurisdiction-standing-elements
    kind: mcq
    prompt: >-
      A federal plaintiff shows a concrete injury that is traceable to the defendant. What else
      does Article III standing require?
    options:
      - That the plaintiff is likely to win on the merits
      - That no one else has suffered the same kind of injury
      - That the injury is financial or physical
      - That a favorable ruling is likely to redress the injury
    answer: That a favorable ruling is likely to redress the injury
    explanation: >-
      Standing requires injury in fact, causation and redressability. The injury may be intangible,
      such as harm to reputation or to the enjoyment of a forest.
    authority: Lujan v. Defenders of Wildlife, 504 U.S. 555 (1992)
  - id: legal-system-personal-jurisdiction-association-suit
    kind: mcq
    prompt: >-
      A trade association sues in federal court on behalf of its members to enjoin a regulation.
      Which showing is required for its standing?
    options:
      - Every member has been injured
      - At least one member could sue in its own right
      - A majority of the members voted to authorize the lawsuit
      - The association itself has lost money
    answer: At least one member could sue in its own right
    explanation: >-
      A member must have standing, the suit must fit the group's purpose, and individual participation
      must be unnecessary. The association need not be injured itself.
    authority: Hunt v. Washington State Apple Advertising Commission, 432 U.S. 333 (1977)
  - id: legal-system-personal-jurisdiction-student-graduates
    kind: mcq
    prompt: >-
      A student sues in federal court, seeking only an order admitting him to a state law school.
      He is admitted provisionally and graduates while the appeal is pending. What should the
      court do?
    options:
      - Dismiss the case as unripe
      - Dismiss the case as moot
      - Decide the case, since he had standing when he sued
      - Decide the case, to guide future applicants
    answer: Dismiss the case as moot
    explanation: >-
      No ruling could now affect his rights. Standing at the outset is not enough, and guidance
      for others would be an advisory opinion.
    authority: DeFunis v. Odegaard, 416 U.S. 312 (1974)
  - id: legal-system-personal-jurisdiction-voluntary-stop
    kind: mcq
    prompt: >-
      After being sued in federal court for an injunction, a factory stops the challenged discharges
      but remains free to resume them. Is the case moot?
    options:
      - No, unless the factory shows that the conduct cannot reasonably be expected to recur
      - Yes, because there is nothing left to enjoin
      - >-
        Yes, unless the plaintiff proves that the factory has a definite plan to resume the conduct
      - No, because a case cannot become moot after it is filed
    answer: No, unless the factory shows that the conduct cannot reasonably be expected to recur
    explanation: >-
      Voluntarily stopping does not by itself moot a case, since a defendant could otherwise restart
      after each dismissal. The heavy burden rests on the defendant, not the plaintiff.
    authority: Friends of the Earth v. Laidlaw Environmental Services, 528 U.S. 167 (2000)
  - id: legal-system-personal-jurisdiction-senate-procedure
    kind: mcq
    prompt: >-
      A federal judge who was removed by the Senate sues, arguing that its impeachment trial procedures
      were inadequate. Why will the courts refuse to decide?
    options:
      - The judge must first seek relief in a state court
      - The dispute is not yet ripe
      - The judge has suffered no concrete injury
      - The Constitution commits the matter to the Senate
    answer: The Constitution commits the matter to the Senate
    explanation: >-
      The Senate's sole power to try impeachments makes this a political question. Losing the
      office is a concrete injury, so standing is not the problem.
    authority: Nixon v. United States, 506 U.S. 224 (1993)
