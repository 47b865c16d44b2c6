id: torts-defamation-and-privacy
areaId: torts
title: Defamation, privacy and business torts
order: 5
isPremium: true
keyRules:
  - >-
    Defamation requires a false statement of fact about the plaintiff, communicated to a third
    person, that harms reputation.
  - >-
    Public officials and public figures must prove that the defendant knew the statement was false
    or recklessly disregarded the truth.
  - >-
    The four privacy torts are intrusion, appropriation, public disclosure of private facts and
    false light.
  - >-
    Fraud requires a knowing misrepresentation of material fact, intent to induce reliance, justifiable
    reliance and loss.
  - >-
    Improperly disrupting another's contract or misusing the courts is a tort, but fair competition
    and good-faith suits are not.
items:
  - id: torts-defamation-and-privacy-libel
    kind: term
    prompt: Libel
    answer: Defamation in writing or another lasting form.
    explanation: >-
      It was traditionally treated as the more serious kind, because it endures and spreads.
    authority: Common law, majority rule
  - id: torts-defamation-and-privacy-slander
    kind: term
    prompt: Slander
    answer: Defamation by spoken words or passing gestures.
    explanation: Outside a few special categories, the plaintiff must prove a monetary loss.
    authority: Restatement (Second) of Torts § 575
  - id: torts-defamation-and-privacy-actual-malice
    kind: term
    prompt: Actual malice
    answer: Knowledge that a statement is false, or reckless disregard of whether it is.
    explanation: >-
      It concerns the speaker's attitude toward the truth rather than toward the plaintiff.
    authority: New York Times Co. v. Sullivan, 376 U.S. 254 (1964)
  - id: torts-defamation-and-privacy-qualified-privilege
    kind: term
    prompt: Qualified privilege
    answer: >-
      A protection for good-faith statements made to serve a legitimate interest, which is lost
      if abused.
    explanation: A former employer's honest job reference is a common example.
    authority: Restatement (Second) of Torts §§ 595, 599
  - id: torts-defamation-and-privacy-intrusion
    kind: term
    prompt: Intrusion upon seclusion
    answer: Intentional, highly offensive prying into a person's solitude or private affairs.
    explanation: Wiretapping a home phone is a typical example.
    authority: Restatement (Second) of Torts § 652B
  - id: torts-defamation-and-privacy-false-light
    kind: term
    prompt: False light
    answer: >-
      Publicity that portrays a person in a misleading way that would be highly offensive to a
      reasonable person.
    explanation: It protects feelings rather than reputation, and some states do not recognize
      it.
    authority: Restatement (Second) of Torts § 652E
  - id: torts-defamation-and-privacy-malicious-prosecution
    kind: term
    prompt: Malicious prosecution
    answer: The tort of starting a groundless legal proceeding for an improper purpose.
    explanation: >-
      The plaintiff must show a lack of probable cause, so merely losing a case does not create
      liability.
    authority: Restatement (Second) of Torts § 653
  - id: torts-defamation-and-privacy-abuse-of-process
    kind: term
    prompt: Abuse of process
    answer: >-
      The tort of using a court procedure, even in a valid case, for a purpose that it was not
      designed to serve.
    explanation: Using a subpoena to extort payment of an unrelated debt is an example.
    authority: Restatement (Second) of Torts § 682
  - id: torts-defamation-and-privacy-disparagement
    kind: term
    prompt: Commercial disparagement
    answer: >-
      A knowingly false statement about the quality of another's goods or services that causes
      financial loss.
    explanation: >-
      It protects sales rather than personal reputation and is a form of injurious falsehood.
    authority: Common law, majority rule
  - id: torts-defamation-and-privacy-tortious-interference
    kind: term
    prompt: Tortious interference
    answer: >-
      Intentionally and improperly disrupting another's contract or expected business relationship.
    explanation: The defendant must be an outsider to the relationship.
    authority: Restatement (Second) of Torts §§ 766, 766B
  - id: torts-defamation-and-privacy-repeater
    kind: tf
    prompt: >-
      A person who repeats a defamatory rumor avoids liability by accurately naming its source.
    answer: false
    explanation: >-
      One who repeats a defamation is generally liable as a new publisher. Attribution alone is
      not a defense.
    authority: Common law, majority rule
  - id: torts-defamation-and-privacy-deceased
    kind: tf
    prompt: >-
      In most states, relatives cannot sue for defamation of a person who was already dead when
      the statement was made.
    answer: true
    explanation: >-
      The interest in reputation is personal and does not outlast its holder. Relatives may sue
      only if the statement also defames them.
    authority: Common law, majority rule
  - id: torts-defamation-and-privacy-truth-and-privacy
    kind: tf
    prompt: Truth is a complete defense to a claim for public disclosure of private facts.
    answer: false
    explanation: >-
      This tort concerns true information that is private, highly offensive to reveal and not
      of legitimate public concern. Truth is a defense to defamation.
    authority: Restatement (Second) of Torts § 652D
  - id: torts-defamation-and-privacy-minor-errors
    kind: tf
    prompt: >-
      A minor inaccuracy will not support a defamation claim if the statement is substantially
      true.
    answer: true
    explanation: >-
      The question is whether the gist of the statement is accurate. Reporting a theft of $5,100
      as $5,000 does not create liability.
    authority: Masson v. New Yorker Magazine, Inc., 501 U.S. 496 (1991)
  - id: torts-defamation-and-privacy-opinion-label
    kind: tf
    prompt: >-
      Beginning an accusation with "in my opinion" protects the speaker from a defamation claim.
    answer: false
    explanation: >-
      A statement is actionable if it states or implies a provably false fact, whatever its label.
      Only statements that cannot reasonably be taken as factual are protected as opinion.
    authority: Milkovich v. Lorain Journal Co., 497 U.S. 1 (1990)
  - id: torts-defamation-and-privacy-private-accusation
    kind: mcq
    prompt: >-
      Alone with an employee in a closed office, a manager falsely calls her a thief. No one else
      hears. Why does her defamation claim fail?
    options:
      - The statement was spoken rather than written
      - The statement did not appear in the media
      - Managers have an absolute privilege
      - The statement was not communicated to a third person
    answer: The statement was not communicated to a third person
    explanation: >-
      Publication means communication to at least one person other than the plaintiff. It does
      not require print or the media.
    authority: Restatement (Second) of Torts § 577
  - id: torts-defamation-and-privacy-senator-story
    kind: mcq
    prompt: >-
      A newspaper carelessly prints a false story that a senator took a bribe. Its staff believed
      the story and had no doubts about it. Can the senator recover for defamation?
    options:
      - Yes, because the story accuses the senator of a crime
      - No, because officials may not sue for defamation
      - Yes, because a careful paper would have checked
      - No, because carelessness does not meet the required level of fault
    answer: No, because carelessness does not meet the required level of fault
    explanation: >-
      A public official must prove knowledge of falsity or reckless disregard, which requires
      serious doubts about the truth. A negligent failure to check is not enough.
    authority: St. Amant v. Thompson, 390 U.S. 727 (1968)
  - id: torts-defamation-and-privacy-dismissed-charges
    kind: mcq
    prompt: >-
      A man says that a neighbor had him prosecuted out of spite and with no basis. What must
      happen before he can win a malicious prosecution claim?
    options:
      - The prosecutor must consent
      - The neighbor must be convicted
      - He must serve time in jail
      - The criminal case must end in his favor
    answer: The criminal case must end in his favor
    explanation: >-
      Favorable termination of the earlier proceeding is an element of the tort. The neighbor
      need not be convicted of anything.
    authority: Common law, majority rule
  - id: torts-defamation-and-privacy-poached-singer
    kind: mcq
    prompt: >-
      A club owner knows that a singer has an exclusive one-year contract with a theater and pays
      her to break it. What is the theater's best claim against the club owner?
    options:
      - Breach of the singer's contract
      - Abuse of process
      - Intentional interference with contract
      - Conversion of services
    answer: Intentional interference with contract
    explanation: >-
      Knowingly and improperly inducing a breach is a tort. The club owner cannot be sued for
      breach, because only the singer was a party to the contract.
    authority: Restatement (Second) of Torts § 766
  - id: torts-defamation-and-privacy-cereal-box
    kind: mcq
    prompt: >-
      Without permission, a company prints an athlete's photograph on its cereal boxes. Which
      tort fits best?
    options:
      - Intrusion upon seclusion
      - Appropriation
      - Public disclosure of private facts
      - Commercial disparagement
    answer: Appropriation
    explanation: >-
      Using a person's name or likeness for one's own commercial benefit without consent is appropriation.
      Nothing private was revealed or pried into.
    authority: Restatement (Second) of Torts § 652C
  - id: torts-defamation-and-privacy-witness-lie
    kind: mcq
    prompt: >-
      While testifying at trial, a witness knowingly makes a false and damaging statement about
      a party that is relevant to the case. Is the witness liable for defamation?
    options:
      - No, unless the party proves ill will
      - Yes, because the witness knew it was false
      - No, it is absolutely privileged
      - Yes, because a transcript makes it libel
    answer: No, it is absolutely privileged
    explanation: >-
      Statements related to a judicial proceeding are absolutely privileged, whatever the speaker's
      knowledge or motive. The witness may still be prosecuted for perjury.
    authority: Common law, majority rule
  - id: torts-defamation-and-privacy-inspected-roof
    kind: mcq
    prompt: >-
      A seller lies that a roof is new. The buyer knows from her own inspection that it is 20
      years old, and buys anyway. Which element of fraud is missing?
    options:
      - Reliance
      - Intent to deceive
      - Knowledge of falsity
      - A false statement
    answer: Reliance
    explanation: >-
      A plaintiff who knows the truth has not relied on the lie. The seller's knowledge and intent
      are present, but they caused no loss.
    authority: Common law, majority rule
  - id: torts-defamation-and-privacy-review-site
    kind: mcq
    prompt: >-
      A user posts a defamatory review on a website that merely hosts user comments. Under federal
      law, who can be held liable as its publisher?
    options:
      - The website only
      - The user only
      - The user and the website equally
      - The website, once it is notified
    answer: The user only
    explanation: >-
      Section 230 bars treating an online service as the publisher of content supplied by someone
      else. Notice does not remove that protection, and the author remains liable.
    authority: 47 U.S.C. § 230(c)(1)
  - id: torts-defamation-and-privacy-no-special-damages
    kind: mcq
    prompt: >-
      Which false spoken statement is actionable at common law without proof of monetary loss?
    options:
      - That an accountant embezzles from clients
      - That a coworker has dreadful taste in home furnishings
      - That a neighbor is rude to waiters
      - That a cousin forgot a birthday
    answer: That an accountant embezzles from clients
    explanation: >-
      Accusations of serious crime or of unfitness in one's profession are slander per se. Claims
      of rudeness fall in no such category.
    authority: Restatement (Second) of Torts § 570
  - id: torts-defamation-and-privacy-private-plaintiff
    kind: mcq
    prompt: >-
      A private citizen sues a newspaper for a false report on a matter of public concern. What
      is the least fault that the First Amendment lets a state require for recovery of actual
      damages?
    options:
      - Negligence
      - None
      - Actual malice
      - Personal spite
    answer: Negligence
    explanation: >-
      States may set their own standard for private plaintiffs so long as they require some fault.
      Actual malice is needed in such a case only for presumed or punitive damages.
    authority: Gertz v. Robert Welch, Inc., 418 U.S. 323 (1974)
  - id: torts-defamation-and-privacy-unused-camera
    kind: mcq
    prompt: >-
      A landlord secretly watches a tenant through a camera hidden in her bedroom but shows the
      images to no one. Does the tenant have a privacy claim?
    options:
      - No, because the landlord owns the unit
      - Yes, because the prying itself is the wrong
      - No, because nothing was made public
      - Yes, but only if the landlord meant to sell the images
    answer: Yes, because the prying itself is the wrong
    explanation: >-
      Intrusion is complete when the offensive prying occurs. Publicity is needed for disclosure
      and false light claims, but not for this one.
    authority: Restatement (Second) of Torts § 652B
  - id: torts-defamation-and-privacy-all-lawyers
    kind: mcq
    prompt: >-
      A radio host says, "All lawyers are crooks." A local lawyer sues for defamation. Why will
      the claim fail?
    options:
      - A broadcast cannot be the basis for a defamation claim
      - The group is too large to identify her
      - The host has a press privilege
      - Every lawyer is a public official
    answer: The group is too large to identify her
    explanation: >-
      The statement must reasonably be understood to refer to the plaintiff. Broadcasts can be
      defamatory, but a slur on a very large group points to no one member.
    authority: Restatement (Second) of Torts § 564A
  - id: torts-defamation-and-privacy-best-on-road
    kind: mcq
    prompt: >-
      A dealer calls a used car "a real beauty that you will love." The buyer is disappointed
      and sues for fraud. What is the dealer's best argument?
    options:
      - The words were sales talk, not fact
      - Dealers owe buyers no duty of honesty
      - The buyer paid voluntarily
      - Fraud requires a statement made in a signed writing
    answer: The words were sales talk, not fact
    explanation: >-
      Vague praise is puffery on which no buyer can justifiably rely. A spoken lie about a fact,
      such as mileage, could be fraud.
    authority: Common law, majority rule
  - id: torts-defamation-and-privacy-court-record
    kind: mcq
    prompt: >-
      A television station accurately reports a crime victim's name, which it found in court records
      open to the public. The victim sues for invasion of privacy. What is the likely result?
    options:
      - The victim wins unless she consented to the report
      - The victim wins if upset
      - The First Amendment bars the claim
      - The victim wins on a false light theory
    answer: The First Amendment bars the claim
    explanation: >-
      A state may not impose liability for accurately publishing information from public court
      records. Consent is unnecessary, and an accurate report casts no false light.
    authority: Cox Broadcasting Corp. v. Cohn, 420 U.S. 469 (1975)
  - id: torts-defamation-and-privacy-lower-prices
    kind: mcq
    prompt: >-
      A new bakery truthfully advertises lower prices and draws away a rival's regular customers,
      who have no contracts with the rival. Is the new bakery liable in tort?
    options:
      - Yes, if the rival lost profits
      - No, because tort law protects only signed, written contracts
      - No, because it used only lawful means to compete
      - Yes, because it meant to take the customers
    answer: No, because it used only lawful means to compete
    explanation: >-
      Competition by proper means is privileged, even when it is meant to win a rival's customers.
      The privilege would be lost by using improper means, such as lies or threats.
    authority: Restatement (Second) of Torts § 768
  - id: torts-defamation-and-privacy-acreage-report
    kind: mcq
    prompt: >-
      A surveyor hired by a buyer carelessly but honestly reports the wrong acreage, and the buyer
      overpays in reliance. Which tort fits best?
    options:
      - Slander of title
      - Fraudulent misrepresentation
      - Negligent misrepresentation
      - Interference with contract
    answer: Negligent misrepresentation
    explanation: >-
      A professional who carelessly supplies false information for a client's business decision
      is liable for the resulting loss. Fraud would require knowledge of the falsity or reckless
      indifference to it.
    authority: Restatement (Second) of Torts § 552
