id: legal-system-constitutional-structure
areaId: legal-system
title: Separation of powers and federalism
order: 3
isPremium: true
keyRules:
  - >-
    Article I creates Congress, Article II the presidency and Article III the federal judiciary.
  - >-
    The federal government has only the powers that the Constitution grants, and the rest are
    reserved to the states or the people.
  - Valid federal law overrides conflicting state law.
  - >-
    Congress may regulate the channels and instrumentalities of interstate commerce and activities
    that substantially affect it.
  - >-
    A state must honor other states' judgments and ordinarily may not discriminate against interstate
    commerce.
items:
  - id: legal-system-constitutional-structure-federalism
    kind: term
    prompt: Federalism
    answer: The division of authority between the national government and the states.
    explanation: It explains why one event can be governed by both state and federal law.
    authority: U.S. Const. amend. X
  - id: legal-system-constitutional-structure-separation-of-powers
    kind: term
    prompt: Separation of powers
    answer: The division of government into legislative, executive and judicial branches.
    explanation: One branch makes the law, another enforces it and a third interprets it.
    authority: U.S. Const. arts. I-III
  - id: legal-system-constitutional-structure-checks-and-balances
    kind: term
    prompt: Checks and balances
    answer: The devices, such as the veto, by which each branch can restrain the others.
    explanation: Senate confirmation of presidential nominees is another example.
    authority: U.S. Const. art. I, § 7; U.S. Const. art. II, § 2
  - id: legal-system-constitutional-structure-judicial-review
    kind: term
    prompt: Judicial review
    answer: The power of courts to declare government acts unconstitutional.
    explanation: The Constitution does not spell it out, but the Supreme Court asserted it in
      1803.
    authority: Marbury v. Madison, 5 U.S. 137 (1803)
  - id: legal-system-constitutional-structure-preemption
    kind: term
    prompt: Preemption
    answer: The displacement of state law by federal law.
    explanation: >-
      It may be stated expressly or implied from a conflict or a comprehensive federal scheme.
    authority: U.S. Const. art. VI, cl. 2
  - id: legal-system-constitutional-structure-enumerated-powers
    kind: term
    prompt: Enumerated powers
    answer: The subjects on which the Constitution expressly authorizes Congress to act.
    explanation: They include taxing, borrowing, coining money and declaring war.
    authority: U.S. Const. art. I, § 8
  - id: legal-system-constitutional-structure-police-power
    kind: term
    prompt: Police power
    answer: A state's general authority to protect public health, safety, welfare and morals.
    explanation: The federal government has no such general authority.
    authority: U.S. Const. amend. X
  - id: legal-system-constitutional-structure-sovereign-immunity
    kind: term
    prompt: Sovereign immunity
    answer: The doctrine that a government cannot be sued without its consent.
    explanation: Tort claims acts waive it in part.
    authority: U.S. Const. amend. XI; Common law, majority rule
  - id: legal-system-constitutional-structure-comity
    kind: term
    prompt: Comity
    answer: >-
      The respect that one jurisdiction voluntarily gives to the laws and rulings of another.
    explanation: It is the traditional basis for recognizing a foreign country's judgment.
    authority: Doctrine of comity
  - id: legal-system-constitutional-structure-bicameralism
    kind: term
    prompt: Bicameralism
    answer: The division of a legislature into two chambers.
    explanation: In Congress, House seats follow population while each state has two senators.
    authority: U.S. Const. art. I, §§ 1-3
  - id: legal-system-constitutional-structure-both-may-tax
    kind: tf
    prompt: The power to tax is held by both the federal government and the states.
    answer: true
    explanation: Taxing is a concurrent power, so the same income may be taxed at both levels.
    authority: U.S. Const. art. I, § 8; U.S. Const. amend. X
  - id: legal-system-constitutional-structure-state-judges
    kind: tf
    prompt: >-
      State judges must apply valid federal law even when their own state's constitution conflicts
      with it.
    answer: true
    explanation: >-
      The Supremacy Clause binds the judges of every state, despite anything to the contrary in
      state constitutions or laws.
    authority: U.S. Const. art. VI, cl. 2
  - id: legal-system-constitutional-structure-declaring-war
    kind: tf
    prompt: >-
      The Constitution gives the President, as commander in chief, the power to declare war.
    answer: false
    explanation: >-
      The power to declare war belongs to Congress. The President commands the armed forces.
    authority: U.S. Const. art. I, § 8; U.S. Const. art. II, § 2
  - id: legal-system-constitutional-structure-impeachment-effect
    kind: tf
    prompt: A federal officer is removed from office as soon as the House votes to impeach.
    answer: false
    explanation: >-
      Impeachment is only the accusation. Removal requires conviction by two-thirds of the senators
      present.
    authority: U.S. Const. art. I, §§ 2, 3
  - id: legal-system-constitutional-structure-treaty-consent
    kind: tf
    prompt: The House of Representatives has no vote on whether to consent to a treaty.
    answer: true
    explanation: >-
      Consent to a treaty takes two-thirds of the senators present. The House takes part only
      if legislation or funding is needed to carry it out.
    authority: U.S. Const. art. II, § 2
  - id: legal-system-constitutional-structure-which-article
    kind: mcq
    prompt: >-
      A paralegal needs the constitutional text that lists the kinds of cases federal courts may
      hear. Where is it?
    options:
      - Article I
      - Article III
      - Amendment VII
      - Article II
    answer: Article III
    explanation: >-
      Article III defines the judicial power and the cases it reaches. Article I concerns Congress,
      and Article II concerns the President.
    authority: U.S. Const. art. III, § 2
  - id: legal-system-constitutional-structure-home-grown-crop
    kind: mcq
    prompt: >-
      Congress limits production of a crop that is traded nationally. A farmer who grows it only
      for use on his own farm objects. Which power best supports the law?
    options:
      - The police power, because the law promotes the general welfare
      - The commerce power, because such activity in the aggregate affects the market
      - The spending power, because farmers may receive subsidies
      - The taking power, because the crop is private property
    answer: The commerce power, because such activity in the aggregate affects the market
    explanation: >-
      Congress may regulate local economic activity that, taken together, substantially affects
      interstate commerce. It has no general police power.
    authority: Wickard v. Filburn, 317 U.S. 111 (1942)
  - id: legal-system-constitutional-structure-commerce-limit
    kind: mcq
    prompt: Which federal law is most likely to exceed the commerce power?
    options:
      - A ban on merely possessing any gun near a local school
      - A ban on discrimination by motels that serve travelers
      - A minimum wage for workers who make goods for shipment to other states
      - A safety standard for trucks used on interstate highways
    answer: A ban on merely possessing any gun near a local school
    explanation: >-
      The Supreme Court struck down such a gun ban because the conduct was not economic and had
      no required tie to commerce. A motel is local but serves interstate travel.
    authority: United States v. Lopez, 514 U.S. 549 (1995)
  - id: legal-system-constitutional-structure-protecting-local-sellers
    kind: mcq
    prompt: >-
      To protect local dairies, a state bans the sale of milk produced in other states. Congress
      has not acted. What is the strongest ground for a challenge?
    options:
      - The Full Faith and Credit Clause
      - The Tenth Amendment
      - The dormant Commerce Clause
      - Field preemption
    answer: The dormant Commerce Clause
    explanation: >-
      Even when Congress is silent, a state may not discriminate against interstate commerce to
      shelter its own businesses. Preemption requires a federal law.
    authority: U.S. Const. art. I, § 8, cl. 3
  - id: legal-system-constitutional-structure-impossible-labels
    kind: mcq
    prompt: >-
      A valid federal regulation requires a product's label to carry a statement that a state
      statute forbids. Which must the manufacturer follow?
    options:
      - The federal regulation, because it preempts the conflicting statute
      - The state statute, because a statute outranks a regulation
      - Either one, at the manufacturer's choice
      - Whichever was adopted more recently
    answer: The federal regulation, because it preempts the conflicting statute
    explanation: >-
      When it is impossible to obey both, federal law prevails. A valid federal regulation preempts
      state law just as a federal statute does.
    authority: U.S. Const. art. VI, cl. 2
  - id: legal-system-constitutional-structure-sister-state-judgment
    kind: mcq
    prompt: >-
      A client holds a final money judgment from an Ohio court that had jurisdiction. The debtor's
      assets are in Georgia. Which clause requires Georgia to honor the judgment?
    options:
      - The Privileges and Immunities Clause
      - The Full Faith and Credit Clause
      - The Contracts Clause
      - The Supremacy Clause
    answer: The Full Faith and Credit Clause
    explanation: >-
      Each state must recognize the valid final judgments of the others. The Supremacy Clause
      concerns federal law, not the law of a sister state.
    authority: U.S. Const. art. IV, § 1
  - id: legal-system-constitutional-structure-residents-only
    kind: mcq
    prompt: >-
      A state allows only its own residents to be admitted to the practice of law. Which provision
      does the rule violate?
    options:
      - The Eleventh Amendment
      - The Full Faith and Credit Clause of Article IV
      - The Necessary and Proper Clause of Article I
      - The Privileges and Immunities Clause of Article IV
    answer: The Privileges and Immunities Clause of Article IV
    explanation: >-
      A state needs a substantial reason to deny other states' citizens the right to pursue a
      livelihood. Full faith and credit concerns other states' laws and judgments, not discrimination
      against their citizens.
    authority: Supreme Court of New Hampshire v. Piper, 470 U.S. 274 (1985)
  - id: legal-system-constitutional-structure-ordering-sheriffs
    kind: mcq
    prompt: >-
      A federal statute orders county sheriffs to carry out a federal background check program.
      What is the constitutional problem?
    options:
      - Only the President may give orders to sheriffs
      - Federal programs need each governor's consent
      - Congress may not legislate on public safety
      - Congress may not commandeer state officers
    answer: Congress may not commandeer state officers
    explanation: >-
      Congress may regulate private conduct directly but may not force state or local officers
      to administer a federal program. The President has no such power over them either.
    authority: Printz v. United States, 521 U.S. 898 (1997)
  - id: legal-system-constitutional-structure-highway-funds
    kind: mcq
    prompt: >-
      Congress withholds a small share of highway funds from any state that does not raise its
      drinking age. Which power supports this?
    options:
      - The power of eminent domain
      - The police power
      - The spending power
      - The postal power
    answer: The spending power
    explanation: >-
      Congress may attach clear, related conditions to federal funds as long as they are not coercive.
      The police power belongs to the states.
    authority: South Dakota v. Dole, 483 U.S. 203 (1987)
  - id: legal-system-constitutional-structure-national-bank
    kind: mcq
    prompt: >-
      The Constitution does not mention banks, yet Congress charters one to help collect taxes
      and borrow money. Which clause supports such implied powers?
    options:
      - The Supremacy Clause
      - The Necessary and Proper Clause
      - The Privileges or Immunities Clause
      - The Take Care Clause
    answer: The Necessary and Proper Clause
    explanation: >-
      Congress may choose appropriate means of carrying out its listed powers. The Supremacy Clause
      makes valid federal law prevail but grants no power.
    authority: McCulloch v. Maryland, 17 U.S. 316 (1819)
  - id: legal-system-constitutional-structure-federal-only
    kind: mcq
    prompt: Which act does the Constitution forbid a state to perform?
    options:
      - Chartering corporations
      - Establishing courts
      - Coining money
      - Borrowing money
    answer: Coining money
    explanation: >-
      States may not coin money or make treaties. Borrowing and setting up courts are powers that
      both levels of government hold.
    authority: U.S. Const. art. I, § 10
  - id: legal-system-constitutional-structure-clemency
    kind: mcq
    prompt: >-
      A client convicted of burglary under state law asks about a presidential pardon. What is
      the obstacle?
    options:
      - A pardon is available only after the sentence is served
      - The President may pardon only federal offenses
      - A pardon requires the Senate's consent
      - The President may pardon only misdemeanors
    answer: The President may pardon only federal offenses
    explanation: >-
      The pardon power reaches offenses against the United States, including felonies. Clemency
      for a state crime comes from the governor or a state board.
    authority: U.S. Const. art. II, § 2
  - id: legal-system-constitutional-structure-suing-a-state
    kind: mcq
    prompt: >-
      A private citizen of one state sues another state in federal court for damages for breach
      of contract. The state has not consented. What bars the suit?
    options:
      - The Fourteenth Amendment
      - The Tenth Amendment
      - The Eleventh Amendment
      - The Seventh Amendment
    answer: The Eleventh Amendment
    explanation: >-
      The Eleventh Amendment shields an unconsenting state from private suits in federal court.
      The Tenth reserves powers to the states but does not address lawsuits.
    authority: U.S. Const. amend. XI
  - id: legal-system-constitutional-structure-named-persons
    kind: mcq
    prompt: >-
      A legislature passes a law declaring that three named people committed embezzlement, which
      has long been a crime, and imposing the existing penalty on them. Which constitutional ban
      does it violate?
    options:
      - The ban on ex post facto laws
      - The ban on double jeopardy
      - The ban on suspending habeas corpus
      - The ban on bills of attainder
    answer: The ban on bills of attainder
    explanation: >-
      Neither Congress nor a state may single out people for punishment by legislation, in place
      of a trial. An ex post facto law makes past conduct criminal or increases its penalty, and
      this law does neither.
    authority: U.S. Const. art. I, §§ 9, 10
  - id: legal-system-constitutional-structure-subpoena-to-president
    kind: mcq
    prompt: >-
      A President invokes a general interest in confidentiality to withhold recordings that are
      specifically needed in a federal criminal trial. What has the Supreme Court held?
    options:
      - Executive privilege is absolute while the President is in office
      - Only Congress may rule on a claim of executive privilege
      - Executive privilege has no basis in the Constitution
      - Executive privilege exists but must yield to that need
    answer: Executive privilege exists but must yield to that need
    explanation: >-
      The privilege is real but qualified, and courts decide its reach. A generalized claim gives
      way to a demonstrated need for evidence in a criminal trial.
    authority: United States v. Nixon, 418 U.S. 683 (1974)
  - id: legal-system-constitutional-structure-senator-speech
    kind: mcq
    prompt: >-
      A senator makes a false and damaging statement about a client during debate on the Senate
      floor. Why will a defamation suit fail?
    options:
      - Only the Senate may hear claims against senators
      - Members are immune for what they say in legislative proceedings
      - Members are immune from all civil suits while in office
      - Political statements cannot be defamatory
    answer: Members are immune for what they say in legislative proceedings
    explanation: >-
      The Speech or Debate Clause protects legislative acts. It does not cover everything a member
      does, so the same words in a press release could be actionable.
    authority: U.S. Const. art. I, § 6
