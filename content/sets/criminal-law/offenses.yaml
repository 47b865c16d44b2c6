id: criminal-law-offenses
areaId: criminal-law
title: Crimes against persons and property
order: 2
isPremium: true
keyRules:
  - >-
    Murder is an unlawful killing with malice, and manslaughter is an unlawful killing without
    it.
  - >-
    Malice covers intent to kill, intent to cause serious injury, extreme indifference to life
    and killing during a dangerous felony.
  - >-
    The theft crimes differ in how the property was obtained: by taking, by entrustment or by
    deceit.
  - >-
    Robbery adds force or intimidation to larceny, while burglary turns on an unlawful entry with
    criminal intent.
  - >-
    Modern statutes broaden many common-law definitions, so the charging statute's elements control.
items:
  - id: criminal-law-offenses-malice
    kind: term
    prompt: Malice aforethought
    answer: The mental state that separates murder from lesser unlawful killings.
    explanation: Despite its name, it requires neither hatred nor long planning.
    authority: 18 U.S.C. § 1111(a)
  - id: criminal-law-offenses-felony-murder
    kind: term
    prompt: Felony murder rule
    answer: >-
      The doctrine that a death caused during a dangerous crime is the gravest kind of homicide
      even if unintended.
    explanation: The intent to commit the underlying crime takes the place of an intent to kill.
    authority: 18 U.S.C. § 1111(a)
  - id: criminal-law-offenses-larceny
    kind: term
    prompt: Larceny
    answer: >-
      The wrongful taking and carrying away of another's personal property with intent to deprive
      permanently.
    explanation: Many states now merge it with related crimes into a single offense called theft.
    authority: Common law, majority rule
  - id: criminal-law-offenses-embezzlement
    kind: term
    prompt: Embezzlement
    answer: >-
      The fraudulent conversion of another's property by a person who already has lawful possession
      of it.
    explanation: A trustee who spends trust money on a personal vacation commits it.
    authority: Moore v. United States, 160 U.S. 268 (1895)
  - id: criminal-law-offenses-robbery
    kind: term
    prompt: Robbery
    answer: Theft from a victim's person or presence by force or threat of immediate force.
    explanation: It is a felony however little the property is worth.
    authority: Common law, majority rule
  - id: criminal-law-offenses-burglary
    kind: term
    prompt: Burglary
    answer: Unlawful entry into a building with the intent to commit a crime inside.
    explanation: >-
      The common law also required a breaking, a dwelling, nighttime and an intended felony.
    authority: Taylor v. United States, 495 U.S. 575 (1990)
  - id: criminal-law-offenses-arson
    kind: term
    prompt: Arson
    answer: The malicious burning of a building.
    explanation: >-
      The common law covered only another's dwelling, but modern statutes reach other structures
      and insurance fires.
    authority: Common law, majority rule
  - id: criminal-law-offenses-forgery
    kind: term
    prompt: Forgery
    answer: >-
      Making or altering a legally significant writing so that it is not genuine, with intent
      to defraud.
    explanation: Passing such a document as genuine is the separate offense of uttering.
    authority: Common law, majority rule
  - id: criminal-law-offenses-extortion
    kind: term
    prompt: Extortion
    answer: >-
      Obtaining property by threatening future harm, such as injury, accusation or exposure of
      a secret.
    explanation: When the threat is exposure, it is often called blackmail.
    authority: Model Penal Code, theft by extortion
  - id: criminal-law-offenses-kidnapping
    kind: term
    prompt: Kidnapping
    answer: >-
      Unlawfully seizing and moving or secretly confining a person, often for ransom or to aid
      another crime.
    explanation: The movement or concealment makes it more serious than simple unlawful restraint.
    authority: Model Penal Code, kidnapping
  - id: criminal-law-offenses-homicide-lawful
    kind: tf
    prompt: A homicide can be lawful.
    answer: true
    explanation: >-
      Homicide means any killing of one human being by another. It is not criminal when justified
      or excused, as in valid self-defense.
    authority: Common law, majority rule
  - id: criminal-law-offenses-return-property
    kind: tf
    prompt: >-
      A thief who returns stolen goods the next day out of remorse is no longer guilty of larceny.
    answer: false
    explanation: >-
      Larceny is complete once the goods are taken and moved with the intent to steal. Returning
      them may affect the sentence but does not undo the crime.
    authority: Common law, majority rule
  - id: criminal-law-offenses-mercy-killing
    kind: tf
    prompt: >-
      A terminally ill patient's request to be killed is a defense to a murder charge against
      the friend who does it.
    answer: false
    explanation: >-
      The victim's consent is not a defense to murder. A compassionate motive may influence charging
      or sentencing.
    authority: Common law, majority rule
  - id: criminal-law-offenses-rejected-bribe
    kind: tf
    prompt: >-
      Under federal law, corruptly offering money to influence an official act is bribery even
      if the official refuses it.
    answer: true
    explanation: >-
      The statute covers giving, offering or promising anything of value with corrupt intent.
      The offer completes the crime.
    authority: 18 U.S.C. § 201(b)(1)
  - id: criminal-law-offenses-mistaken-testimony
    kind: tf
    prompt: >-
      A witness who gives false testimony because of an honest lapse of memory commits perjury.
    answer: false
    explanation: >-
      Perjury requires a willful statement under oath, on a material matter, that the witness
      does not believe to be true. Confusion or faulty memory is not enough.
    authority: 18 U.S.C. § 1621
  - id: criminal-law-offenses-sudden-beating
    kind: mcq
    prompt: >-
      A man is suddenly and severely beaten by a stranger. As the stranger walks away, the man,
      in an immediate rage, kills him. Which offense fits best?
    options:
      - Negligent homicide
      - Voluntary manslaughter
      - Felony murder
      - First-degree murder
    answer: Voluntary manslaughter
    explanation: >-
      An intentional killing in the heat of passion on adequate provocation is voluntary manslaughter.
      There was no premeditation, which first-degree murder would require here.
    authority: 18 U.S.C. § 1112(a)
  - id: criminal-law-offenses-cabin-shelter
    kind: mcq
    prompt: >-
      A hiker breaks into someone's cabin home at night, meaning only to sleep. The next morning
      he notices a watch, decides to steal it and leaves with it. Why is this not common-law burglary?
    options:
      - He had no intent to commit a felony when he entered
      - The owner was away at the time
      - He carried no weapon with him
      - The watch was not taken from a person
    answer: He had no intent to commit a felony when he entered
    explanation: >-
      The felonious intent must exist at the time of the breaking and entry. A home remains a
      dwelling while its occupant is temporarily away.
    authority: Common law, majority rule
  - id: criminal-law-offenses-bargain-laptops
    kind: mcq
    prompt: >-
      A shop owner buys laptops from a man who tells her that he stole them, and she puts them
      up for sale. Which offense has she committed?
    options:
      - Receiving stolen property
      - Larceny by trick
      - Embezzlement
      - Robbery as an accomplice
    answer: Receiving stolen property
    explanation: >-
      The offense is taking control of stolen goods with knowledge that they are stolen and intent
      to deprive the owner. She is not an accomplice to the theft, which was over before she became
      involved.
    authority: State theft statutes, majority rule
  - id: criminal-law-offenses-month-later
    kind: mcq
    prompt: >-
      A woman is gravely provoked by a rival. She calms down, and a month later she seeks him
      out and kills him. Why will the provocation not reduce the crime to manslaughter?
    options:
      - Her passion had cooled before she acted
      - She used a deadly weapon
      - The killing was intentional
      - She knew the victim
    answer: Her passion had cooled before she acted
    explanation: >-
      The killing must occur in the heat of passion, before a reasonable time to cool off. Intent
      is no obstacle, because voluntary manslaughter is itself an intentional killing.
    authority: Common law, majority rule
  - id: criminal-law-offenses-unnoticed-wallet
    kind: mcq
    prompt: >-
      A pickpocket slips a wallet from a commuter's coat so gently that the commuter notices nothing.
      Which offense is this?
    options:
      - Embezzlement
      - Larceny
      - False pretenses
      - Simple robbery
    answer: Larceny
    explanation: >-
      A stealthy taking without force or intimidation is larceny. Taking from the person is not
      enough by itself to make it robbery.
    authority: Common law, majority rule
  - id: criminal-law-offenses-borrowed-bicycle
    kind: mcq
    prompt: >-
      A student takes a neighbor's bicycle without asking, meaning to return it unharmed in an
      hour, and does so. Is this common-law larceny?
    options:
      - No, giving it back undid the crime
      - Yes, he took it and carried it away
      - No, he lacked the intent needed
      - Yes, he lacked the owner's consent
    answer: No, he lacked the intent needed
    explanation: >-
      Larceny requires an intent to deprive the owner permanently. A taking without consent is
      necessary but not sufficient, though a statute may punish unauthorized use.
    authority: Common law, majority rule
  - id: criminal-law-offenses-glass-diamond
    kind: mcq
    prompt: >-
      A seller knowingly tells a buyer that a glass stone is a diamond. The buyer pays $4,000,
      meaning the seller to own the money. Which offense is this?
    options:
      - Forgery of an instrument
      - Larceny by trick
      - Embezzlement of funds
      - False pretenses
    answer: False pretenses
    explanation: >-
      Obtaining title to property by a knowing lie about a fact is false pretenses. Larceny by
      trick applies when the victim gives up only possession.
    authority: Common law, majority rule
  - id: criminal-law-offenses-slow-poison
    kind: mcq
    prompt: >-
      A nephew researches poisons for weeks and then fatally poisons his aunt in order to inherit.
      Under federal law and in most states, which offense is this?
    options:
      - Second-degree murder only
      - Involuntary manslaughter
      - First-degree murder
      - Voluntary manslaughter
    answer: First-degree murder
    explanation: >-
      A deliberate, premeditated killing is first-degree murder. Second-degree murder covers malicious
      killings that lack premeditation or another listed factor.
    authority: 18 U.S.C. § 1111(a)
  - id: criminal-law-offenses-passing-train
    kind: mcq
    prompt: >-
      For a thrill, a man fires repeatedly into a passenger train that he knows is full. He does
      not aim to kill, but a rider dies. Which theory of homicide fits best?
    options:
      - Excusable homicide
      - Heat-of-passion manslaughter
      - Depraved-heart murder
      - Premeditated murder
    answer: Depraved-heart murder
    explanation: >-
      Extreme, conscious indifference to human life supplies malice without an intent to kill.
      Premeditated murder would require that intent.
    authority: Common law, majority rule
  - id: criminal-law-offenses-hot-car
    kind: mcq
    prompt: >-
      A caregiver, with gross carelessness but no awareness of the danger, leaves a child in a
      hot car, and the child dies. At common law, which offense fits best?
    options:
      - Involuntary manslaughter
      - Second-degree murder
      - Murder by intent to cause serious injury
      - Voluntary manslaughter
    answer: Involuntary manslaughter
    explanation: >-
      An unintended killing through criminal negligence is involuntary manslaughter. Murder would
      require malice, such as conscious and extreme indifference to life.
    authority: Common law, majority rule
  - id: criminal-law-offenses-clerk-shot
    kind: mcq
    prompt: >-
      Two people rob a store at gunpoint. One of them accidentally shoots and kills the clerk.
      In most states, what is the most serious homicide offense of the robber who did not shoot?
    options:
      - Negligent homicide
      - None
      - Murder
      - Involuntary manslaughter
    answer: Murder
    explanation: >-
      Each participant in a dangerous felony is generally guilty of murder for a killing by a
      co-felon in its course. That the shot was accidental and fired by the other robber is no
      defense in most states.
    authority: Common law, majority rule
  - id: criminal-law-offenses-empty-house
    kind: mcq
    prompt: >-
      A man pries open a home's window at night and climbs in, meaning to steal valuable jewelry.
      He finds none and leaves. Which is true at common law?
    options:
      - The burglary was complete on entry
      - There was a robbery
      - There was only an attempted burglary of the home
      - There was a completed larceny
    answer: The burglary was complete on entry
    explanation: >-
      Burglary is complete on breaking and entering with the required intent. The intended theft
      need not succeed, so the burglary is more than an attempt.
    authority: Common law, majority rule
  - id: criminal-law-offenses-own-toolbox
    kind: mcq
    prompt: >-
      A carpenter takes a toolbox from a job site, honestly but carelessly believing that it is
      his. It belongs to a coworker. Is he guilty of larceny?
    options:
      - No, because a job site is open to all of the workers
      - Yes, because his belief was careless
      - No, because he had no intent to steal
      - Yes, because he carried it away
    answer: No, because he had no intent to steal
    explanation: >-
      An honest belief that property is one's own negates the intent to steal. For this specific
      intent crime, the belief need not be reasonable.
    authority: Common law, majority rule
  - id: criminal-law-offenses-fake-charity
    kind: mcq
    prompt: >-
      A promoter mails letters seeking gifts for a charity that does not exist. No one sends money.
      Has the promoter committed federal mail fraud?
    options:
      - No, because no one believed the letters
      - Yes, because the scheme need not succeed
      - Yes, but only if the letters crossed a state line
      - No, because no victim lost money
    answer: Yes, because the scheme need not succeed
    explanation: >-
      The offense is using the mail to carry out a scheme to defraud, whether or not anyone is
      fooled. Use of the Postal Service is enough without interstate movement.
    authority: 18 U.S.C. § 1341
  - id: criminal-law-offenses-car-wash-books
    kind: mcq
    prompt: >-
      A drug dealer mixes drug proceeds into a car wash's bank deposits to disguise where they
      came from. Which federal offense does this describe?
    options:
      - Embezzlement from a bank
      - Money laundering
      - Misprision of a felony
      - Counterfeiting
    answer: Money laundering
    explanation: >-
      Conducting a financial transaction to conceal the source of criminal proceeds is money laundering.
      Counterfeiting involves fake currency, and this money is real.
    authority: 18 U.S.C. § 1956(a)(1)
  - id: criminal-law-offenses-shredded-files
    kind: mcq
    prompt: >-
      After learning of an FBI investigation, a manager shreds company records to keep them from
      the agents. Which kind of offense is this?
    options:
      - Obstruction of justice
      - Forgery
      - Criminal contempt
      - Subornation of false testimony
    answer: Obstruction of justice
    explanation: >-
      Destroying records with intent to impede a federal investigation is a form of obstruction.
      Contempt would require defiance of a court, and no order or subpoena is needed here.
    authority: 18 U.S.C. § 1519
