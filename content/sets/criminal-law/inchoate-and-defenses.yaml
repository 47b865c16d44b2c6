id: criminal-law-inchoate-and-defenses
areaId: criminal-law
title: Inchoate crimes and defenses
order: 3
isPremium: true
keyRules:
  - >-
    Attempt requires intent to commit the crime and conduct that goes beyond mere preparation.
  - >-
    Conspiracy is an agreement to commit a crime, and many statutes also require an overt act.
  - >-
    Deadly force in self-defense generally requires a reasonable belief in an imminent threat of
    death or serious bodily harm.
  - >-
    Insanity concerns the defendant's mind at the time of the offense, and competency concerns
    the time of the proceedings.
  - >-
    A mistake of fact can negate the required mental state, but ignorance of the criminal law
    is rarely a defense.
items:
  - id: criminal-law-inchoate-and-defenses-inchoate
    kind: term
    prompt: Inchoate offense
    answer: >-
      The general name for a crime that consists of steps toward another crime that need not be
      completed.
    explanation: It allows the police to step in before the intended harm occurs.
    authority: Model Penal Code art. 5
  - id: criminal-law-inchoate-and-defenses-solicitation
    kind: term
    prompt: Solicitation
    answer: >-
      Asking, urging or commanding another person to commit a crime, intending that it be committed.
    explanation: It is complete when the request is made, even if the other person refuses.
    authority: Model Penal Code § 5.02
  - id: criminal-law-inchoate-and-defenses-conspiracy
    kind: term
    prompt: Conspiracy
    answer: An agreement between two or more persons to commit a crime.
    explanation: The agreement can be inferred from conduct and need not be spoken or written.
    authority: 18 U.S.C. § 371
  - id: criminal-law-inchoate-and-defenses-mnaghten
    kind: term
    prompt: M'Naghten rule
    answer: >-
      The insanity test asking whether mental disease kept the accused from knowing an act's nature
      or wrongfulness.
    explanation: >-
      It comes from an English case of 1843 and is the most widely used test in the states.
    authority: M'Naghten's Case, 8 Eng. Rep. 718 (H.L. 1843)
  - id: criminal-law-inchoate-and-defenses-irresistible-impulse
    kind: term
    prompt: Irresistible impulse test
    answer: >-
      The insanity test asking whether mental disease left the accused unable to control his or
      her conduct.
    explanation: >-
      It can excuse a person who knew that the act was wrong, and only a minority of states use
      it.
    authority: Common law, minority rule
  - id: criminal-law-inchoate-and-defenses-entrapment
    kind: term
    prompt: Entrapment
    answer: >-
      The defense that government agents induced a crime that the accused was not predisposed
      to commit.
    explanation: Persuasion by a private person acting alone does not qualify.
    authority: Jacobson v. United States, 503 U.S. 540 (1992)
  - id: criminal-law-inchoate-and-defenses-alibi
    kind: term
    prompt: Alibi
    answer: The defense that the accused was somewhere else when the crime occurred.
    explanation: >-
      In federal court the defense must give notice of it when the government makes a written
      request.
    authority: Fed. R. Crim. P. 12.1(a)
  - id: criminal-law-inchoate-and-defenses-castle
    kind: term
    prompt: Castle doctrine
    answer: The rule that a person attacked at home need not retreat before using deadly force.
    explanation: It matters most in states that otherwise require a safe retreat.
    authority: Common law, majority rule
  - id: criminal-law-inchoate-and-defenses-imperfect-self-defense
    kind: term
    prompt: Imperfect self-defense
    answer: >-
      A partial excuse for killing in an honest but unreasonable belief that deadly force was
      needed.
    explanation: Where recognized, it reduces murder to manslaughter.
    authority: Imperfect self-defense doctrine
  - id: criminal-law-inchoate-and-defenses-pinkerton
    kind: term
    prompt: Pinkerton rule
    answer: >-
      The doctrine making each member of a criminal agreement liable for the others' foreseeable
      crimes that further it.
    explanation: It applies in federal court, but the Model Penal Code rejects it.
    authority: Pinkerton v. United States, 328 U.S. 640 (1946)
  - id: criminal-law-inchoate-and-defenses-conspiracy-merger
    kind: tf
    prompt: >-
      In federal court, a defendant can be convicted of both conspiring to commit a crime and
      committing it.
    answer: true
    explanation: >-
      Conspiracy is a separate offense that does not merge into the completed crime. The agreement
      is treated as a distinct danger.
    authority: Callanan v. United States, 364 U.S. 587 (1961)
  - id: criminal-law-inchoate-and-defenses-attempt-merger
    kind: tf
    prompt: >-
      A defendant who completes a robbery can be punished separately for the robbery and for attempting
      that same robbery.
    answer: false
    explanation: >-
      An attempt merges into the completed offense. The defendant may be convicted of one or the
      other, but not both.
    authority: Common law, majority rule
  - id: criminal-law-inchoate-and-defenses-insanity-release
    kind: tf
    prompt: >-
      A federal defendant found not guilty only by reason of insanity is committed to a facility
      rather than released at once.
    answer: true
    explanation: >-
      Commitment follows the verdict automatically. A later hearing determines whether the person
      can be released safely.
    authority: 18 U.S.C. § 4243(a)
  - id: criminal-law-inchoate-and-defenses-infancy
    kind: tf
    prompt: >-
      At common law, a child under seven was conclusively presumed incapable of committing a crime.
    answer: true
    explanation: >-
      The presumption was conclusive below seven and rebuttable from seven to fourteen. Juvenile
      court statutes now govern most offenses by children.
    authority: Common law, majority rule
  - id: criminal-law-inchoate-and-defenses-know-all-members
    kind: tf
    prompt: >-
      A person cannot be convicted of conspiracy without knowing the identity of all the other
      members.
    answer: false
    explanation: >-
      It is enough to know the essential nature of the plan and agree to join it. A member need
      not know every participant or detail.
    authority: Common law, majority rule
  - id: criminal-law-inchoate-and-defenses-empty-pocket
    kind: mcq
    prompt: >-
      A thief reaches into a stranger's pocket to steal a wallet, but the pocket is empty. Is
      the thief guilty of attempted larceny?
    options:
      - No, because the stranger lost nothing
      - Yes, because factual impossibility is not a defense
      - No, because there was nothing to steal
      - Yes, but only if the stranger noticed
    answer: Yes, because factual impossibility is not a defense
    explanation: >-
      The thief had the intent and did everything planned. A fact unknown to the defendant that
      makes success impossible does not excuse an attempt.
    authority: Common law, majority rule
  - id: criminal-law-inchoate-and-defenses-drunk-defendant
    kind: mcq
    prompt: >-
      In a state that follows the traditional rule, to which charge can voluntary intoxication
      be a defense?
    options:
      - Simple battery
      - Selling liquor to a minor
      - Assault with intent to kill
      - Reckless driving
    answer: Assault with intent to kill
    explanation: >-
      Voluntary intoxication may show that the defendant did not form a required specific intent.
      It is no defense to general intent, recklessness or strict liability offenses.
    authority: Common law, traditional rule
  - id: criminal-law-inchoate-and-defenses-cannot-assist
    kind: mcq
    prompt: >-
      A defendant was sane during the offense but now cannot understand the proceedings or assist
      counsel. What is the consequence?
    options:
      - The trial proceeds with a guardian
      - The court enters a guilty plea
      - The trial cannot go forward while that condition lasts
      - The defendant must be acquitted as insane
    answer: The trial cannot go forward while that condition lasts
    explanation: >-
      Due process forbids trying an incompetent defendant, though the case may resume if competency
      is restored. An insanity acquittal depends on the defendant's condition at the time of the
      offense.
    authority: Dusky v. United States, 362 U.S. 402 (1960); 18 U.S.C. § 4241
  - id: criminal-law-inchoate-and-defenses-federal-insanity-burden
    kind: mcq
    prompt: >-
      Who bears the burden on the insanity defense in a federal prosecution, and by what standard?
    options:
      - The defendant, by clear and convincing evidence
      - The defendant, by a preponderance
      - The government, beyond a reasonable doubt
      - The government, by a preponderance
    answer: The defendant, by clear and convincing evidence
    explanation: >-
      Insanity is an affirmative defense that the defendant must prove by clear and convincing
      evidence. The government still proves the elements of the offense, but it need not prove
      sanity.
    authority: 18 U.S.C. § 17(b)
  - id: criminal-law-inchoate-and-defenses-gunpoint-driver
    kind: mcq
    prompt: >-
      A gunman threatens to shoot a cab driver at once unless she drives him away from a robbery.
      She complies. What is her best defense?
    options:
      - Diminished capacity
      - Self-defense
      - Entrapment
      - Duress
    answer: Duress
    explanation: >-
      Duress excuses a crime committed under another person's threat of imminent death or serious
      injury. Self-defense justifies force against the attacker, which she did not use.
    authority: Common law, majority rule
  - id: criminal-law-inchoate-and-defenses-blizzard-cabin
    kind: mcq
    prompt: >-
      A stranded skier breaks into an empty cabin to avoid freezing in an unexpected blizzard.
      Which defense fits best?
    options:
      - Necessity
      - Mistake of fact
      - Defense of habitation
      - Implied consent
    answer: Necessity
    explanation: >-
      Necessity justifies a lesser harm chosen to avoid a greater, imminent one when no lawful
      alternative exists. The skier made no mistake and had no permission.
    authority: Model Penal Code § 3.02
  - id: criminal-law-inchoate-and-defenses-duress-limit
    kind: mcq
    prompt: At common law, duress is not a defense to which crime?
    options:
      - Armed robbery
      - Murder
      - Perjury at trial
      - Forgery of a will
    answer: Murder
    explanation: >-
      The common law does not excuse taking an innocent life to save one's own. Duress can excuse
      other serious felonies, including robbery.
    authority: Common law, majority rule
  - id: criminal-law-inchoate-and-defenses-federal-limitations
    kind: mcq
    prompt: >-
      Unless another statute provides otherwise, how long after a noncapital federal offense may
      an indictment be found?
    options:
      - Three years
      - Five years
      - Seven years
      - Twenty years
    answer: Five years
    explanation: >-
      The general federal limitations period is five years. Particular offenses have longer periods,
      and capital offenses have none.
    authority: 18 U.S.C. § 3282(a)
  - id: criminal-law-inchoate-and-defenses-rented-mailbox
    kind: mcq
    prompt: >-
      Two people agree to defraud a federal agency. One lawfully rents a mailbox for the scheme,
      and nothing else happens. Under the general federal conspiracy statute, who is guilty?
    options:
      - Only the one who personally rented the mailbox
      - Neither, because the agency lost no money
      - Neither, as renting was lawful
      - Both, because one of them took an overt act
    answer: Both, because one of them took an overt act
    explanation: >-
      An overt act by any one conspirator completes the offense for all of them. The act need
      not be illegal in itself.
    authority: 18 U.S.C. § 371
  - id: criminal-law-inchoate-and-defenses-casing-bank
    kind: mcq
    prompt: >-
      Intending to rob a bank, a man studies its guards and then waits outside with a mask and
      gun. He is arrested before entering. Under the Model Penal Code, why is this an attempt?
    options:
      - He performed the last act needed to complete the crime
      - His intent alone is sufficient
      - He took a substantial step toward the crime
      - He agreed to commit a felony
    answer: He took a substantial step toward the crime
    explanation: >-
      The Code requires a substantial step that strongly corroborates the criminal purpose. It
      does not require the last act, and intent without conduct is not enough.
    authority: Model Penal Code § 5.01
  - id: criminal-law-inchoate-and-defenses-patrol-car
    kind: mcq
    prompt: >-
      A burglar starts to pry open a door but leaves on seeing a patrol car, planning to return
      another night. Does the Model Penal Code's renunciation defense apply?
    options:
      - No, because the Code recognizes no such defense to attempt
      - Yes, because he left before any arrest
      - No, because he quit for fear of being caught
      - Yes, because he never went inside
    answer: No, because he quit for fear of being caught
    explanation: >-
      Renunciation must be complete and voluntary. Stopping because detection seems likely, or
      merely postponing the crime, does not qualify.
    authority: Model Penal Code § 5.01(4)
  - id: criminal-law-inchoate-and-defenses-eager-seller
    kind: mcq
    prompt: >-
      An undercover officer asks a regular drug dealer for cocaine, and the dealer promptly sells
      it. Why will an entrapment defense fail in federal court?
    options:
      - The officer did not lie about being a police officer
      - The officer paid the market price
      - The dealer was already willing to sell
      - The sale took place in public
    answer: The dealer was already willing to sell
    explanation: >-
      Merely offering an opportunity to a predisposed person is not entrapment. Officers may conceal
      or deny their identity.
    authority: United States v. Russell, 411 U.S. 423 (1973)
  - id: criminal-law-inchoate-and-defenses-slap-and-shot
    kind: mcq
    prompt: >-
      An unarmed, frail man slaps a much stronger neighbor, who knows that he is in no serious
      danger. The neighbor shoots him. Why does self-defense fail?
    options:
      - The neighbor did not give a spoken warning first
      - The force was out of proportion
      - A slap is not unlawful force
      - A gun may be used only at home
    answer: The force was out of proportion
    explanation: >-
      Deadly force requires a threat of death or serious bodily harm or, in many states, of a
      forcible felony. The slap was unlawful, but it justified only nondeadly force.
    authority: Common law, majority rule
  - id: criminal-law-inchoate-and-defenses-unread-statute
    kind: mcq
    prompt: >-
      A man carries a switchblade, sincerely unaware that a published state statute bans it. He
      knows what the object is. Does he have a defense?
    options:
      - Yes, it is a mistake of fact
      - No, unless a friend had assured him that it was legal
      - No, ignorance of the ban is no excuse
      - Yes, he lacked an evil motive
    answer: No, ignorance of the ban is no excuse
    explanation: >-
      Not knowing that conduct is criminal is generally no defense, and a friend's advice does
      not change that. He made no mistake about any fact.
    authority: Model Penal Code § 2.02(9)
  - id: criminal-law-inchoate-and-defenses-feigned-agreement
    kind: mcq
    prompt: >-
      A man agrees to a burglary with only one other person, an undercover officer who is just
      pretending. Under the traditional bilateral rule, is there a conspiracy?
    options:
      - Yes, because the man intended it
      - No, because two must truly agree
      - Yes, if tools were bought
      - No, because the officer's conduct was entrapment
    answer: No, because two must truly agree
    explanation: >-
      The bilateral rule requires at least two people who really intend the crime. The man's own
      intent would be enough under the Model Penal Code's unilateral approach.
    authority: Common law, traditional rule
  - id: criminal-law-inchoate-and-defenses-near-miss-driver
    kind: mcq
    prompt: >-
      A reckless driver nearly kills a pedestrian but has no wish or intent to hurt anyone. Why
      is this not attempted murder?
    options:
      - Attempt requires that the victim be injured
      - Attempt requires an intent to kill
      - The act was only preparation
      - A car is not a deadly weapon
    answer: Attempt requires an intent to kill
    explanation: >-
      Although murder can be committed without an intent to kill, attempted murder cannot. Injury
      is not required for an attempt.
    authority: Braxton v. United States, 500 U.S. 344 (1991)
