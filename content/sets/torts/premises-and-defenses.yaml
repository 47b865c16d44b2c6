id: torts-premises-and-defenses
areaId: torts
title: Premises liability and defenses
order: 3
isPremium: true
keyRules:
  - >-
    Under the traditional rule, a land possessor's duty depends on whether the entrant is an invitee,
    a licensee or a trespasser.
  - >-
    Most states reduce a plaintiff's recovery by the plaintiff's share of fault, and many bar
    it at or above about half.
  - >-
    A few jurisdictions keep contributory negligence, under which any fault of the plaintiff bars
    recovery.
  - >-
    A plaintiff who knowingly and voluntarily accepts a risk may lose all or part of the claim.
  - >-
    Immunities and time limits can defeat a valid claim, and suits against a government have special
    notice requirements.
items:
  - id: torts-premises-and-defenses-invitee
    kind: term
    prompt: Invitee
    answer: >-
      A person who enters land for the possessor's business or because it is held open to the
      public.
    explanation: Store customers and museum visitors are typical examples.
    authority: Restatement (Second) of Torts § 332
  - id: torts-premises-and-defenses-licensee
    kind: term
    prompt: Licensee
    answer: >-
      A person who enters land with permission but not for the possessor's business or as a member
      of the public.
    explanation: The possessor must warn such a person of known hidden dangers.
    authority: Restatement (Second) of Torts § 330
  - id: torts-premises-and-defenses-attractive-nuisance
    kind: term
    prompt: Attractive nuisance
    answer: >-
      The doctrine requiring care to protect trespassing children from artificial dangers that
      they cannot appreciate.
    explanation: Despite the name, the child need not have been lured onto the land by the hazard.
    authority: Restatement (Second) of Torts § 339
  - id: torts-premises-and-defenses-contributory
    kind: term
    prompt: Contributory negligence
    answer: >-
      The traditional rule that any carelessness by the plaintiff that helps cause the injury
      bars all recovery.
    explanation: Its harshness led nearly every state to replace it.
    authority: Common law, minority rule
  - id: torts-premises-and-defenses-pure-comparative
    kind: term
    prompt: Pure comparative negligence
    answer: >-
      A system that reduces damages by the plaintiff's share of fault, however large that share
      is.
    explanation: California and New York are well-known examples.
    authority: Li v. Yellow Cab Co., 13 Cal. 3d 804 (1975)
  - id: torts-premises-and-defenses-modified-comparative
    kind: term
    prompt: Modified comparative negligence
    answer: >-
      A system that reduces damages by the plaintiff's share of fault but bars them once it reaches
      a set threshold.
    explanation: Depending on the state, the bar applies at 50 percent or above 50 percent.
    authority: State comparative fault statutes
  - id: torts-premises-and-defenses-assumption-of-risk
    kind: term
    prompt: Assumption of risk
    answer: >-
      The defense that the plaintiff knew of a particular danger and voluntarily chose to face
      it.
    explanation: It may be express, as in a signed release, or implied from conduct.
    authority: Restatement (Second) of Torts § 496A
  - id: torts-premises-and-defenses-last-clear-chance
    kind: term
    prompt: Last clear chance
    answer: >-
      The doctrine letting a careless plaintiff recover if the defendant had the final opportunity
      to avoid the harm.
    explanation: It developed to soften the rule that any fault of the plaintiff bars recovery.
    authority: Last clear chance doctrine
  - id: torts-premises-and-defenses-repose
    kind: term
    prompt: Statute of repose
    answer: >-
      A law that ends liability a fixed time after the defendant's act, even if no injury has
      yet occurred.
    explanation: Such laws commonly protect builders, manufacturers and health care providers.
    authority: CTS Corp. v. Waldburger, 573 U.S. 1 (2014)
  - id: torts-premises-and-defenses-good-samaritan
    kind: term
    prompt: Good Samaritan law
    answer: >-
      A statute shielding those who voluntarily give emergency aid from liability for ordinary
      carelessness.
    explanation: Its purpose is to encourage people to help, and who is covered varies by state.
    authority: State Good Samaritan statutes
  - id: torts-premises-and-defenses-burden
    kind: tf
    prompt: >-
      In most states, the defendant bears the burden of proving that the plaintiff was partly
      at fault.
    answer: true
    explanation: >-
      The plaintiff's fault is an affirmative defense that the defendant must plead and prove.
      The plaintiff need not prove freedom from fault.
    authority: Common law, majority rule
  - id: torts-premises-and-defenses-spouses
    kind: tf
    prompt: Most states still bar one spouse from suing the other in tort.
    answer: false
    explanation: >-
      Interspousal immunity was the common-law rule, but the great majority of states have abolished
      it. A spouse may generally sue the other for personal injury.
    authority: Common law, majority rule
  - id: torts-premises-and-defenses-federal-jury
    kind: tf
    prompt: >-
      A plaintiff suing the United States under the Federal Tort Claims Act is entitled to a jury
      trial.
    answer: false
    explanation: >-
      These claims are tried by a judge without a jury. The United States consented to be sued
      only on that condition.
    authority: 28 U.S.C. § 2402
  - id: torts-premises-and-defenses-unified-duty
    kind: tf
    prompt: >-
      Some states have replaced the invitee and licensee categories with a single duty of reasonable
      care.
    answer: true
    explanation: >-
      California led this change in 1968, and many states have since merged at least those two
      categories. Others keep the traditional distinctions.
    authority: Rowland v. Christian, 69 Cal. 2d 108 (1968)
  - id: torts-premises-and-defenses-insurer-of-safety
    kind: tf
    prompt: A store is strictly liable for injuries that customers suffer on its premises.
    answer: false
    explanation: >-
      A store owes reasonable care and is not an insurer of its customers' safety. The customer
      must prove that the store was negligent.
    authority: Restatement (Second) of Torts § 343
  - id: torts-premises-and-defenses-spilled-oil
    kind: mcq
    prompt: >-
      A shopper slips on cooking oil spilled by another customer. Which evidence best supports
      her negligence claim against the store?
    options:
      - Proof that the spill occurred seconds earlier
      - Proof that the store sells that brand of oil
      - A receipt showing that she shops there weekly
      - Video showing that the spill sat in the aisle for two hours
    answer: Video showing that the spill sat in the aisle for two hours
    explanation: >-
      A store is liable for hazards that it knew of or should have found by reasonable inspection.
      A long-standing spill shows constructive notice, while one seconds old suggests no chance
      to find it.
    authority: Restatement (Second) of Torts § 343
  - id: torts-premises-and-defenses-postal-truck
    kind: mcq
    prompt: >-
      A client is hurt by a carelessly driven U.S. Postal Service truck. What must be done before
      suing under the Federal Tort Claims Act?
    options:
      - Sue the driver personally in state court
      - Notify Congress within six months
      - Present a written claim to the agency within two years
      - Obtain the Attorney General's consent
    answer: Present a written claim to the agency within two years
    explanation: >-
      The claimant must first present the claim to the responsible agency within two years of
      accrual. Six months is the time to sue after the agency mails a final denial.
    authority: 28 U.S.C. §§ 2401(b), 2675(a)
  - id: torts-premises-and-defenses-sponge-found
    kind: mcq
    prompt: >-
      A surgeon leaves a sponge inside a patient, who has no symptoms or reason for suspicion
      until four years later. Under the discovery rule, when does the limitations period begin?
    options:
      - When the patient knew or should have known of the injury
      - When the surgeon completed the operation
      - When the patient first hires a lawyer
      - When the surgeon admits the error
    answer: When the patient knew or should have known of the injury
    explanation: >-
      The discovery rule delays accrual until the plaintiff learns of the injury or reasonably
      should have. Without the rule, the period would run from the operation.
    authority: Discovery rule
  - id: torts-premises-and-defenses-forklift-injury
    kind: mcq
    prompt: >-
      A warehouse employee is hurt on the job because the employer carelessly maintained a forklift.
      In most states, what is the employee's remedy against the insured employer?
    options:
      - Workers' compensation benefits, regardless of fault
      - A negligence suit for full damages
      - Benefits only on proof of fault
      - Both benefits and a negligence suit
    answer: Workers' compensation benefits, regardless of fault
    explanation: >-
      Workers' compensation pays set benefits without proof of fault and is ordinarily the exclusive
      remedy against the employer. The employee may still sue a responsible third party.
    authority: State workers' compensation statutes
  - id: torts-premises-and-defenses-mostly-at-fault
    kind: mcq
    prompt: >-
      In a pure comparative negligence state, a jury finds damages of $200,000 and assigns 70
      percent of the fault to the plaintiff. What does the plaintiff recover?
    options:
      - $200,000
      - $140,000
      - Nothing
      - $60,000
    answer: $60,000
    explanation: >-
      The award is reduced by the plaintiff's 70 percent share, leaving 30 percent. Being mostly
      at fault would bar recovery only under a modified or contributory system.
    authority: Pure comparative negligence
  - id: torts-premises-and-defenses-dinner-guest
    kind: mcq
    prompt: >-
      Under the traditional categories, what is the status of a friend who is invited to a private
      home for dinner?
    options:
      - Licensee
      - Business invitee
      - Tolerated trespasser
      - Public invitee
    answer: Licensee
    explanation: >-
      A social guest is a licensee even though invited. Invitee status requires a business purpose
      or land held open to the public.
    authority: Restatement (Second) of Torts § 330
  - id: torts-premises-and-defenses-slight-fault
    kind: mcq
    prompt: >-
      In a contributory negligence jurisdiction, a pedestrian with $100,000 in damages is found
      5 percent at fault. No exception applies. What does the pedestrian recover?
    options:
      - $95,000
      - $100,000
      - $5,000
      - Nothing
    answer: Nothing
    explanation: >-
      Any causal fault of the plaintiff is a complete bar under this rule. Reducing the award
      to $95,000 is the comparative negligence result.
    authority: Common law, minority rule
  - id: torts-premises-and-defenses-judge-sued
    kind: mcq
    prompt: >-
      A litigant sues a judge for damages, claiming that the judge maliciously ruled against her
      in a case within the court's jurisdiction. What protects the judge?
    options:
      - The business judgment rule
      - Charitable immunity
      - Absolute immunity
      - Qualified immunity only
    answer: Absolute immunity
    explanation: >-
      Judges are absolutely immune from damages for judicial acts, even those alleged to be malicious.
      Qualified immunity is the lesser protection given to most executive officials.
    authority: Stump v. Sparkman, 435 U.S. 349 (1978)
  - id: torts-premises-and-defenses-equal-fault
    kind: mcq
    prompt: >-
      A statute allows reduced recovery if the plaintiff's fault is "not greater than" the defendant's.
      A jury finds each 50 percent at fault and sets damages at $80,000. What does the plaintiff
      recover?
    options:
      - $0
      - $80,000
      - $20,000
      - $40,000
    answer: $40,000
    explanation: >-
      Equal fault is not greater fault, so the plaintiff recovers damages reduced by half. Recovery
      would be barred if the statute required the plaintiff's fault to be less than the defendant's.
    authority: Modified comparative negligence
  - id: torts-premises-and-defenses-unknown-intruder
    kind: mcq
    prompt: >-
      An adult sneaks across remote ranch land at night and falls into a natural gully. The rancher
      had no reason to expect anyone there. Under the traditional rule, what duty did the rancher
      owe?
    options:
      - To post warnings at known hazards
      - To inspect the land regularly for hidden dangers
      - To refrain from willful or wanton injury
      - To fence off the entire property
    answer: To refrain from willful or wanton injury
    explanation: >-
      An undiscovered trespasser is owed only a duty not to be harmed willfully or wantonly. The
      duty to inspect is owed to invitees.
    authority: Common law, majority rule
  - id: torts-premises-and-defenses-lobby-floor
    kind: mcq
    prompt: >-
      A tenant's guest trips on flooring that has been loose for months in the shared lobby of
      an apartment building. In most states, who owed the guest a duty to keep the lobby reasonably
      safe?
    options:
      - The landlord, who controls the common areas
      - The tenant, who invited the guest to the building
      - No one, because the guest had no lease
      - All of the tenants, who share the lobby
    answer: The landlord, who controls the common areas
    explanation: >-
      A landlord must use reasonable care in areas that remain under its control, and that duty
      runs to tenants and their guests. A tenant's duty ordinarily covers only the space that
      the tenant possesses.
    authority: Common law, majority rule
  - id: torts-premises-and-defenses-stockroom
    kind: mcq
    prompt: >-
      A customer ignores an "Employees Only" sign, enters a stockroom without permission and is
      hurt. Under the traditional categories, how does this affect the claim?
    options:
      - The customer became a temporary employee
      - The customer remained an invitee throughout the building
      - The store became strictly liable
      - The customer lost invitee status in that area
    answer: The customer lost invitee status in that area
    explanation: >-
      Invitee status extends only to the places covered by the invitation. Being a customer in
      the sales area does not carry that status into an area marked off limits.
    authority: Restatement (Second) of Torts § 332
  - id: torts-premises-and-defenses-injured-minor
    kind: mcq
    prompt: >-
      A 10-year-old is hurt in a car crash. In most states, how does the child's age affect the
      limitations period on the child's own claim against the driver?
    options:
      - It is tolled until the child reaches adulthood
      - It is shortened, because a parent can sue at once
      - It runs just as it would for an adult
      - It is eliminated for the child's life
    answer: It is tolled until the child reaches adulthood
    explanation: >-
      Minority is a legal disability that usually suspends the running of the period. A parent
      may sue for the child sooner, but that does not shorten the child's time.
    authority: State tolling statutes
  - id: torts-premises-and-defenses-foul-ball
    kind: mcq
    prompt: >-
      A longtime fan chooses a seat outside the screened area of a ballpark that offers ample
      screened seats, and is hit by a foul ball. Why do most courts deny recovery?
    options:
      - A spectator is a mere licensee
      - The batter had no intent to harm
      - The ballpark shares the government's immunity from suit
      - The risk is inherent in watching the game
    answer: The risk is inherent in watching the game
    explanation: >-
      A ballpark that provides adequate screened seating owes no further duty as to this well-known
      risk. A paying spectator is an invitee, not a licensee.
    authority: Common law, majority rule
  - id: torts-premises-and-defenses-soldier-claim
    kind: mcq
    prompt: >-
      An active-duty soldier is injured by an Army mechanic's carelessness during a training exercise.
      What bars a Federal Tort Claims Act suit?
    options:
      - The fellow servant rule
      - The Eleventh Amendment
      - The Feres doctrine
      - The Erie doctrine
    answer: The Feres doctrine
    explanation: >-
      Service members may not sue under the Act for injuries incident to service. The Eleventh
      Amendment protects states, not the federal government.
    authority: Feres v. United States, 340 U.S. 135 (1950)
  - id: torts-premises-and-defenses-dark-garage
    kind: mcq
    prompt: >-
      After several muggings in its unlit garage, a mall does nothing. Another customer is then
      mugged there. What is the customer's best argument against the mall?
    options:
      - The mall committed a battery by omission
      - The crime was foreseeable and called for precautions
      - The mall is vicariously liable for anyone on its property
      - A garage is abnormally dangerous
    answer: The crime was foreseeable and called for precautions
    explanation: >-
      A business must take reasonable steps to protect customers from foreseeable crime. Its liability
      rests on its own negligence, because the mugger was not its employee.
    authority: Restatement (Second) of Torts § 344
