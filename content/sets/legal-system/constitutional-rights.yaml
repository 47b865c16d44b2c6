id: legal-system-constitutional-rights
areaId: legal-system
title: Constitutional rights
order: 4
isPremium: true
keyRules:
  - With few exceptions, the Constitution restrains government and not private parties.
  - >-
    Most of the Bill of Rights applies to the states through the Due Process Clause of the Fourteenth
    Amendment.
  - >-
    Classifications by race get strict scrutiny, those by sex get intermediate scrutiny, and most
    others need only a rational basis.
  - >-
    Government must give notice and a chance to be heard when it deprives a person of life, liberty
    or property.
  - >-
    Content-based limits on protected speech are presumed invalid, while reasonable content-neutral
    rules of time, place and manner are allowed.
items:
  - id: legal-system-constitutional-rights-bill-of-rights
    kind: term
    prompt: Bill of Rights
    answer: The first ten amendments to the U.S. Constitution.
    explanation: Ratified in 1791, they originally limited only the federal government.
    authority: U.S. Const. amends. I-X
  - id: legal-system-constitutional-rights-incorporation
    kind: term
    prompt: Selective incorporation
    answer: The case-by-case application of federal constitutional guarantees to the states.
    explanation: >-
      The Supreme Court asks whether a right is fundamental to ordered liberty or deeply rooted
      in the nation's history.
    authority: U.S. Const. amend. XIV, § 1
  - id: legal-system-constitutional-rights-state-action
    kind: term
    prompt: State action
    answer: Conduct attributable to government, which most constitutional claims require.
    explanation: The term covers federal and local government as well as the states.
    authority: Civil Rights Cases, 109 U.S. 3 (1883)
  - id: legal-system-constitutional-rights-procedural-due-process
    kind: term
    prompt: Procedural due process
    answer: >-
      The guarantee of notice and a fair hearing when government takes life, liberty or property.
    explanation: It concerns how the government acts, not whether its goal is permissible.
    authority: U.S. Const. amends. V, XIV
  - id: legal-system-constitutional-rights-substantive-due-process
    kind: term
    prompt: Substantive due process
    answer: >-
      The doctrine that some liberties are protected from government however fair its procedures
      are.
    explanation: A parent's right to direct a child's upbringing is an example.
    authority: U.S. Const. amend. XIV, § 1
  - id: legal-system-constitutional-rights-equal-protection
    kind: term
    prompt: Equal protection
    answer: The guarantee that government will treat similarly situated people alike.
    explanation: It does not forbid all classifications, only those that lack adequate justification.
    authority: U.S. Const. amend. XIV, § 1
  - id: legal-system-constitutional-rights-strict-scrutiny
    kind: term
    prompt: Strict scrutiny
    answer: >-
      The test that requires a law to be narrowly tailored to a compelling government interest.
    explanation: The government bears the burden, and few laws survive.
    authority: Constitutional law doctrine
  - id: legal-system-constitutional-rights-rational-basis
    kind: term
    prompt: Rational basis review
    answer: >-
      The test that upholds a law if it is reasonably related to a legitimate government purpose.
    explanation: The challenger bears the burden and rarely succeeds.
    authority: Constitutional law doctrine
  - id: legal-system-constitutional-rights-prior-restraint
    kind: term
    prompt: Prior restraint
    answer: A government order that forbids speech before it occurs.
    explanation: >-
      An injunction against publishing a news story is the classic example, and it is presumed
      invalid.
    authority: Near v. Minnesota, 283 U.S. 697 (1931)
  - id: legal-system-constitutional-rights-establishment-clause
    kind: term
    prompt: Establishment Clause
    answer: The provision that bars government from setting up or sponsoring a religion.
    explanation: Its companion, the Free Exercise Clause, protects a person's own religious practice.
    authority: U.S. Const. amend. I
  - id: legal-system-constitutional-rights-civil-jury
    kind: tf
    prompt: The Seventh Amendment guarantees a jury in civil cases in state court.
    answer: false
    explanation: >-
      The Seventh Amendment is one of the few guarantees not applied to the states. The right
      to a civil jury in state court comes from state law.
    authority: U.S. Const. amend. VII
  - id: legal-system-constitutional-rights-noncitizens
    kind: tf
    prompt: Due process protects noncitizens who live in the United States.
    answer: true
    explanation: The Due Process Clauses protect persons, not only citizens.
    authority: U.S. Const. amends. V, XIV
  - id: legal-system-constitutional-rights-second-amendment
    kind: tf
    prompt: The Second Amendment limits only the federal government, not states or cities.
    answer: false
    explanation: >-
      The right to keep and bear arms applies to state and local governments through the Fourteenth
      Amendment.
    authority: McDonald v. City of Chicago, 561 U.S. 742 (2010)
  - id: legal-system-constitutional-rights-federal-equality
    kind: tf
    prompt: >-
      The federal government is bound by equal protection principles even though the Fourteenth
      Amendment's clause addresses the states.
    answer: true
    explanation: >-
      The Supreme Court reads the same guarantee into the Due Process Clause of the Fifth Amendment.
    authority: Bolling v. Sharpe, 347 U.S. 497 (1954)
  - id: legal-system-constitutional-rights-unlisted-rights
    kind: tf
    prompt: >-
      The Ninth Amendment provides that the people have only those rights that the Constitution
      lists.
    answer: false
    explanation: >-
      It says the opposite: listing certain rights does not deny others that the people retain.
    authority: U.S. Const. amend. IX
  - id: legal-system-constitutional-rights-private-employer
    kind: mcq
    prompt: >-
      A privately owned store fires a cashier for a political post on social media. Why does her
      First Amendment claim fail?
    options:
      - The store is not a government actor
      - Online posts are not protected speech
      - Employees give up their speech rights
      - The post was not about her job
    answer: The store is not a government actor
    explanation: >-
      The First Amendment restrains government, not private employers. Online political speech
      is protected against government, and a state statute might give her a separate claim.
    authority: U.S. Const. amend. I
  - id: legal-system-constitutional-rights-men-only-college
    kind: mcq
    prompt: >-
      A state college admits only men. What must the state show to survive an equal protection
      challenge?
    options:
      - The policy is the least restrictive way to meet a compelling objective
      - The policy reflects a long tradition
      - The policy is rationally related to a legitimate objective
      - The policy is substantially related to an important objective
    answer: The policy is substantially related to an important objective
    explanation: >-
      Sex classifications get intermediate scrutiny and need an exceedingly persuasive justification.
      The compelling-interest test applies to race and fundamental rights.
    authority: United States v. Virginia, 518 U.S. 515 (1996)
  - id: legal-system-constitutional-rights-classification
    kind: mcq
    prompt: Which state law would be reviewed under strict scrutiny?
    options:
      - One that sets a retirement age for police officers
      - One that requires opticians to be licensed
      - One that taxes large businesses at a higher rate
      - One that awards contracts by race
    answer: One that awards contracts by race
    explanation: >-
      Race and national origin are suspect classifications. Age is not, so a mandatory retirement
      age needs only a rational basis.
    authority: U.S. Const. amend. XIV, § 1
  - id: legal-system-constitutional-rights-uneven-results
    kind: mcq
    prompt: >-
      A city's hiring test is neutral on its face, but applicants of one race fail it more often.
      What else must a challenger prove for an equal protection violation?
    options:
      - A history of complaints about the test
      - A discriminatory purpose
      - A gap of at least 20 percentage points
      - A less costly way to test applicants
    answer: A discriminatory purpose
    explanation: >-
      Unequal impact alone does not violate the Constitution. Some statutes have allowed impact
      claims, but the constitutional claim requires intent.
    authority: Washington v. Davis, 426 U.S. 229 (1976)
  - id: legal-system-constitutional-rights-tenured-teacher
    kind: mcq
    prompt: >-
      A public school teacher who may be dismissed only for cause is fired without warning or
      explanation. Which right was most clearly denied?
    options:
      - Procedural due process
      - Freedom of association
      - Equal protection
      - Substantive due process
    answer: Procedural due process
    explanation: >-
      A for-cause public job is property, so the teacher is owed notice and a chance to respond
      before dismissal. The defect is the missing procedure, not the loss of a fundamental right.
    authority: Cleveland Board of Education v. Loudermill, 470 U.S. 532 (1985)
  - id: legal-system-constitutional-rights-park-rules
    kind: mcq
    prompt: >-
      Which city rule for a public park is most likely to survive a First Amendment challenge?
    options:
      - No signs that criticize city officials
      - No speeches on religious subjects
      - No rallies unless the mayor approves of the message
      - No amplified sound by anyone after 10 p.m.
    answer: No amplified sound by anyone after 10 p.m.
    explanation: >-
      A content-neutral, narrowly tailored rule of time, place and manner is valid if it leaves
      other ways to speak. A ban on a whole subject is content-based even if it takes no side.
    authority: Ward v. Rock Against Racism, 491 U.S. 781 (1989)
  - id: legal-system-constitutional-rights-advocating-lawbreaking
    kind: mcq
    prompt: >-
      A speaker at a rally urges people to break the law. When may the state punish the speech
      as incitement?
    options:
      - When it argues that lawbreaking is morally justified
      - When it deeply offends most of the audience
      - When it might lead someone to commit a crime at some future time
      - When it is aimed at producing imminent lawless action and is likely to do so
    answer: When it is aimed at producing imminent lawless action and is likely to do so
    explanation: >-
      Incitement requires intent, imminence and likelihood. Abstract advocacy of lawbreaking is
      protected.
    authority: Brandenburg v. Ohio, 395 U.S. 444 (1969)
  - id: legal-system-constitutional-rights-armbands
    kind: mcq
    prompt: >-
      Public high school students silently wear armbands to protest a war. What must the school
      show to forbid them?
    options:
      - Nothing, because armbands are conduct and not speech
      - That the topic is politically controversial
      - A reasonable forecast of substantial disruption
      - That some students disagree with the message
    answer: A reasonable forecast of substantial disruption
    explanation: >-
      Symbolic expression is speech, and students keep their rights at school. A wish to avoid
      controversy does not justify a ban.
    authority: Tinker v. Des Moines Independent Community School District, 393 U.S. 503 (1969)
  - id: legal-system-constitutional-rights-targeted-ritual
    kind: mcq
    prompt: >-
      A city bans killing animals in religious ceremonies while allowing it for almost any other
      reason. Which clause gives the affected church its strongest claim?
    options:
      - The Free Press Clause
      - The Contracts Clause
      - The Free Exercise Clause
      - The Takings Clause
    answer: The Free Exercise Clause
    explanation: >-
      A law that singles out religious practice is not neutral and must pass strict scrutiny. The
      Takings Clause is a poor fit, since the harm is to the church's worship and not to its
      property.
    authority: Church of the Lukumi Babalu Aye v. City of Hialeah, 508 U.S. 520 (1993)
  - id: legal-system-constitutional-rights-land-for-highway
    kind: mcq
    prompt: >-
      A state wants part of a client's farm for a new highway, and the client refuses to sell.
      What does the Constitution provide?
    options:
      - The state may take the land but must pay just compensation
      - The state may take the land without paying if the use is public
      - The state may take the land only with the owner's consent
      - The state must provide comparable land elsewhere
    answer: The state may take the land but must pay just compensation
    explanation: >-
      Private property may be taken for public use on payment of just compensation, usually fair
      market value. Public use permits the taking but does not excuse payment.
    authority: U.S. Const. amends. V, XIV
  - id: legal-system-constitutional-rights-airport-ban
    kind: mcq
    prompt: >-
      To stop annoying solicitations, a public airport bans all expressive activity of any kind,
      by anyone, in its terminal. What is the best First Amendment objection?
    options:
      - The ban is content-based
      - The ban is overbroad
      - The ban discriminates by viewpoint
      - The ban compels speech
    answer: The ban is overbroad
    explanation: >-
      A law is invalid on its face if it forbids a substantial amount of protected speech compared
      with its legitimate reach. This ban is not content-based, because it applies whatever the
      subject or message.
    authority: Board of Airport Commissioners v. Jews for Jesus, Inc., 482 U.S. 569 (1987)
  - id: legal-system-constitutional-rights-civil-rights-suit
    kind: mcq
    prompt: >-
      A client wants damages from a city police officer who violated her federal constitutional
      rights while on duty. Which statute provides the claim?
    options:
      - The Federal Tort Claims Act
      - 28 U.S.C. § 1332
      - 42 U.S.C. § 1983
      - Title VII of the Civil Rights Act
    answer: 42 U.S.C. § 1983
    explanation: >-
      Section 1983 reaches those who violate federal rights under color of state law. The Federal
      Tort Claims Act covers the acts of federal employees.
    authority: 42 U.S.C. § 1983
  - id: legal-system-constitutional-rights-reaches-private-conduct
    kind: mcq
    prompt: >-
      Which amendment directly forbids conduct by private individuals as well as by government?
    options:
      - The Fourth
      - The Thirteenth
      - The First
      - The Fourteenth
    answer: The Thirteenth
    explanation: >-
      The Thirteenth Amendment's ban on slavery and involuntary servitude applies to everyone.
      The Fourteenth is addressed to the states.
    authority: U.S. Const. amend. XIII
  - id: legal-system-constitutional-rights-voting-age
    kind: mcq
    prompt: A state law sets the minimum voting age at 21. Which amendment does it violate?
    options:
      - The Fifteenth
      - The Twenty-Sixth
      - The Nineteenth
      - The Twenty-Fourth
    answer: The Twenty-Sixth
    explanation: >-
      The Twenty-Sixth Amendment protects the vote of citizens who are 18 or older. The Fifteenth
      concerns race, the Nineteenth sex and the Twenty-Fourth poll taxes.
    authority: U.S. Const. amend. XXVI
  - id: legal-system-constitutional-rights-school-segregation
    kind: mcq
    prompt: Which decision held that racially segregated public schools deny equal protection?
    options:
      - Plessy v. Ferguson
      - Regents of the University of California v. Bakke
      - Loving v. Virginia
      - Brown v. Board of Education
    answer: Brown v. Board of Education
    explanation: >-
      Brown rejected the separate-but-equal doctrine in public education. Plessy is the 1896 decision
      that had approved that doctrine.
    authority: Brown v. Board of Education, 347 U.S. 483 (1954)
  - id: legal-system-constitutional-rights-federal-civil-jury
    kind: mcq
    prompt: >-
      For which federal lawsuit between private parties does the Seventh Amendment preserve a
      jury trial?
    options:
      - A suit seeking only specific performance
      - A suit brought solely in admiralty
      - A suit for money damages for breach of contract
      - A suit seeking only an injunction
    answer: A suit for money damages for breach of contract
    explanation: >-
      The right extends to suits at common law, typically those for damages. Claims for equitable
      relief, such as an injunction, are tried to the judge.
    authority: U.S. Const. amend. VII
