id: criminal-law-search-and-seizure
areaId: criminal-law
title: Search and seizure
order: 4
isPremium: true
keyRules:
  - >-
    The Fourth Amendment restricts government conduct that invades a reasonable expectation of
    privacy or physically intrudes on protected property.
  - >-
    A warrant requires probable cause, an oath, a neutral magistrate and a particular description
    of the place and things.
  - >-
    A warrantless search is unreasonable unless an exception applies, such as consent, exigency,
    a lawful arrest or probable cause to search a vehicle.
  - A brief stop needs reasonable suspicion, and an arrest needs probable cause.
  - >-
    Unlawfully obtained evidence is generally excluded from the prosecution's case, subject to
    several exceptions.
items:
  - id: criminal-law-search-and-seizure-probable-cause
    kind: term
    prompt: Probable cause
    answer: >-
      Facts showing a fair probability that a person committed a crime or that evidence is in
      a certain place.
    explanation: >-
      It is judged on the totality of the circumstances and demands far less than proof of guilt.
    authority: Illinois v. Gates, 462 U.S. 213 (1983)
  - id: criminal-law-search-and-seizure-reasonable-suspicion
    kind: term
    prompt: Reasonable suspicion
    answer: >-
      The level of specific, articulable facts, more than a hunch, needed for a brief investigative
      stop.
    explanation: It is a lower standard than the one required for an arrest.
    authority: Terry v. Ohio, 392 U.S. 1 (1968)
  - id: criminal-law-search-and-seizure-exclusionary
    kind: term
    prompt: Exclusionary rule
    answer: >-
      The general bar on the prosecution's use of evidence obtained in violation of the Constitution.
    explanation: >-
      Its purpose is to deter police misconduct, and it binds state as well as federal courts.
    authority: Mapp v. Ohio, 367 U.S. 643 (1961)
  - id: criminal-law-search-and-seizure-fruit
    kind: term
    prompt: Fruit of the poisonous tree
    answer: >-
      Further evidence that is tainted because it was derived from an earlier illegal search or
      arrest.
    explanation: An example is a weapon located through a map that was unlawfully seized.
    authority: Wong Sun v. United States, 371 U.S. 471 (1963)
  - id: criminal-law-search-and-seizure-curtilage
    kind: term
    prompt: Curtilage
    answer: The area immediately around a home that shares the home's protection from searches.
    explanation: A front porch is a classic example.
    authority: United States v. Dunn, 480 U.S. 294 (1987)
  - id: criminal-law-search-and-seizure-exigent
    kind: term
    prompt: Exigent circumstances
    answer: >-
      An emergency that leaves no time to get a warrant, such as danger to life or imminent loss
      of evidence.
    explanation: >-
      The police may not create the emergency by violating or threatening to violate the Fourth
      Amendment.
    authority: Kentucky v. King, 563 U.S. 452 (2011)
  - id: criminal-law-search-and-seizure-plain-view
    kind: term
    prompt: Plain view doctrine
    answer: >-
      The rule letting officers seize an obviously incriminating item that they see and can reach
      lawfully.
    explanation: The discovery need not be accidental.
    authority: Horton v. California, 496 U.S. 128 (1990)
  - id: criminal-law-search-and-seizure-inevitable
    kind: term
    prompt: Inevitable discovery
    answer: >-
      The exception admitting illegally obtained evidence that the police would have found by
      lawful means anyway.
    explanation: The prosecution must prove the point by a preponderance of the evidence.
    authority: Nix v. Williams, 467 U.S. 431 (1984)
  - id: criminal-law-search-and-seizure-inventory
    kind: term
    prompt: Inventory search
    answer: >-
      A routine listing of an impounded car's or arrestee's belongings under standard procedures.
    explanation: It needs no suspicion, but it may not be a ruse for investigation.
    authority: South Dakota v. Opperman, 428 U.S. 364 (1976)
  - id: criminal-law-search-and-seizure-suppress
    kind: term
    prompt: Motion to suppress
    answer: A defendant's pretrial request that the court keep out unlawfully obtained evidence.
    explanation: >-
      In federal court it must be made before trial if its basis is then reasonably available.
    authority: Fed. R. Crim. P. 12(b)(3)(C)
  - id: criminal-law-search-and-seizure-right-to-refuse
    kind: tf
    prompt: Consent to a search is invalid unless the police first explain the right to refuse.
    answer: false
    explanation: >-
      Consent need only be voluntary under all the circumstances. Knowledge of the right to refuse
      is a factor, not a requirement.
    authority: Schneckloth v. Bustamonte, 412 U.S. 218 (1973)
  - id: criminal-law-search-and-seizure-public-arrest
    kind: tf
    prompt: >-
      With probable cause, the police may make a felony arrest in a public place without a warrant
      even if they had time to get one.
    answer: true
    explanation: >-
      No warrant or emergency is required for such an arrest. A judge reviews probable cause promptly
      afterward if the person is held.
    authority: United States v. Watson, 423 U.S. 411 (1976)
  - id: criminal-law-search-and-seizure-pretext
    kind: tf
    prompt: >-
      A traffic stop for an observed violation is unconstitutional if the officer's real aim was
      to look for drugs.
    answer: false
    explanation: >-
      A stop supported by probable cause of a traffic violation satisfies the Fourth Amendment.
      The officer's subjective motive does not matter.
    authority: Whren v. United States, 517 U.S. 806 (1996)
  - id: criminal-law-search-and-seizure-dismissal
    kind: tf
    prompt: When evidence is suppressed, the charges must be dismissed.
    answer: false
    explanation: >-
      Suppression removes only the tainted evidence. The prosecution may go forward with whatever
      lawful evidence remains.
    authority: United States v. Morrison, 449 U.S. 361 (1981)
  - id: criminal-law-search-and-seizure-gps
    kind: tf
    prompt: >-
      Attaching a GPS tracker to a suspect's car and monitoring its movements is a Fourth Amendment
      search.
    answer: true
    explanation: >-
      The government physically intrudes on the car in order to gather information. It does not
      matter that the car travels on public roads.
    authority: United States v. Jones, 565 U.S. 400 (2012)
  - id: criminal-law-search-and-seizure-arrestee-phone
    kind: mcq
    prompt: >-
      Officers lawfully arrest a driver and find a smartphone in his pocket. With no emergency
      or consent, what may they do with it?
    options:
      - Search it during routine booking
      - Read its contents as incident to the arrest
      - Secure it and get a warrant before reading its contents
      - Read its text messages but not its email
    answer: Secure it and get a warrant before reading its contents
    explanation: >-
      The police may seize the phone but generally need a warrant to search its data. The exception
      for searches incident to arrest does not extend to digital contents.
    authority: Riley v. California, 573 U.S. 373 (2014)
  - id: criminal-law-search-and-seizure-snooping-guest
    kind: mcq
    prompt: >-
      Acting entirely on her own, a houseguest searches her host's desk, finds forged checks and
      gives them to the police. Does the Fourth Amendment require suppression?
    options:
      - No, because the checks were in plain view
      - No, because it does not restrict purely private searches
      - Yes, because the desk was private
      - Yes, because she had no warrant
    answer: No, because it does not restrict purely private searches
    explanation: >-
      The Fourth Amendment applies only to the government and those acting for it. The host's
      expectation of privacy does not matter when the searcher is a private person.
    authority: Burdeau v. McDowell, 256 U.S. 465 (1921)
  - id: criminal-law-search-and-seizure-frisk-basis
    kind: mcq
    prompt: >-
      An officer lawfully stops a pedestrian to investigate a possible crime. What more does the
      officer need in order to pat down the pedestrian's clothing?
    options:
      - Reasonable suspicion that the person is armed and dangerous
      - Probable cause to make an arrest
      - A hunch that the person has drugs
      - Nothing beyond the lawful stop
    answer: Reasonable suspicion that the person is armed and dangerous
    explanation: >-
      A frisk is a limited search for weapons and needs its own justification. A lawful stop does
      not automatically permit one.
    authority: Terry v. Ohio, 392 U.S. 1 (1968)
  - id: criminal-law-search-and-seizure-flawed-warrant
    kind: mcq
    prompt: >-
      Officers reasonably rely on a warrant issued by a neutral judge. An appellate court later
      finds that the honest affidavit fell just short of probable cause. What happens to the evidence
      in federal court?
    options:
      - It is admitted under exigent circumstances
      - It is admitted under the exception for good faith
      - It is excluded because the warrant was invalid
      - It is admitted only to impeach
    answer: It is admitted under the exception for good faith
    explanation: >-
      Evidence seized in objectively reasonable reliance on a warrant is not suppressed. Exclusion
      is meant to deter police misconduct, not a judge's error.
    authority: United States v. Leon, 468 U.S. 897 (1984)
  - id: criminal-law-search-and-seizure-what-is-a-search
    kind: mcq
    prompt: Which police action is a Fourth Amendment search?
    options:
      - Going through trash bags left at the curb
      - Viewing a yard from a plane in public airspace
      - Thermal imaging of a home
      - Walking across an open field
    answer: Thermal imaging of a home
    explanation: >-
      Using a device not in general public use to learn what is inside a home is a search. Trash
      left at the curb carries no reasonable expectation of privacy.
    authority: >-
      Kyllo v. United States, 533 U.S. 27 (2001); California v. Greenwood, 486 U.S. 35 (1988)
  - id: criminal-law-search-and-seizure-trunk-search
    kind: mcq
    prompt: >-
      During a lawful stop, officers develop probable cause to believe that a car's trunk holds
      stolen guns. May they search the trunk without a warrant?
    options:
      - Yes, but only after arresting the driver
      - No, unless the driver consents
      - Yes, on those facts alone
      - No, because a trunk is a locked space
    answer: Yes, on those facts alone
    explanation: >-
      The automobile exception permits a warrantless search of any part of a vehicle that could
      hold the object sought. No arrest or consent is needed.
    authority: United States v. Ross, 456 U.S. 798 (1982)
  - id: criminal-law-search-and-seizure-home-arrest
    kind: mcq
    prompt: >-
      Police have probable cause to arrest a suspect for a felony and know that he is at home.
      With no emergency or consent, what do they need to enter?
    options:
      - A grand jury subpoena
      - An arrest warrant
      - Nothing beyond probable cause
      - A prosecutor's written approval
    answer: An arrest warrant
    explanation: >-
      A routine arrest inside the suspect's home requires a warrant. Probable cause alone is not
      enough to cross the threshold.
    authority: Payton v. New York, 445 U.S. 573 (1980)
  - id: criminal-law-search-and-seizure-stolen-piano
    kind: mcq
    prompt: >-
      A warrant authorizes a search of a house for a stolen grand piano and nothing else. Where
      may the officers look?
    options:
      - In a locked jewelry box
      - In the desk drawers
      - In the basement
      - In the medicine cabinet
    answer: In the basement
    explanation: >-
      Officers may search only places where the listed item could be. A warrant for a house does
      not open containers too small to hold it.
    authority: United States v. Ross, 456 U.S. 798 (1982)
  - id: criminal-law-search-and-seizure-friends-garage
    kind: mcq
    prompt: >-
      Police illegally search a garage and find a defendant's drugs. The defendant does not own,
      use or stay at the property. Why will his suppression motion fail?
    options:
      - Contraband cannot be suppressed in any event
      - The owner was not charged
      - Garages are unprotected
      - His own privacy was not invaded
    answer: His own privacy was not invaded
    explanation: >-
      Fourth Amendment rights are personal and cannot be asserted for someone else. Contraband
      can be suppressed, but only at the request of a person whose rights were violated.
    authority: Rakas v. Illinois, 439 U.S. 128 (1978)
  - id: criminal-law-search-and-seizure-objecting-spouse
    kind: mcq
    prompt: >-
      Police without a warrant ask to search a couple's home. At the door the wife consents, but
      the husband expressly refuses. Is a search valid as to the husband?
    options:
      - No, because one spouse cannot consent even when alone
      - Yes, because she has equal authority
      - Yes, if her name is on the deed
      - No, because he was present and objected
    answer: No, because he was present and objected
    explanation: >-
      A physically present occupant's refusal overrides a co-occupant's consent as to him. Her
      consent would ordinarily be enough if he were away.
    authority: Georgia v. Randolph, 547 U.S. 103 (2006)
  - id: criminal-law-search-and-seizure-waiting-for-dog
    kind: mcq
    prompt: >-
      An officer finishes writing a speeding ticket and, with no further suspicion, holds the
      driver ten more minutes for a drug dog to arrive. Is the added detention lawful?
    options:
      - Yes, because the delay was brief
      - No, because it prolonged the stop
      - Yes, because the stop began lawfully
      - No, because a sniff of a car requires a search warrant
    answer: No, because it prolonged the stop
    explanation: >-
      A stop may last only as long as its traffic purpose requires, unless reasonable suspicion
      arises. A sniff that adds no time needs no warrant, but even a short extension is unlawful.
    authority: Rodriguez v. United States, 575 U.S. 348 (2015)
  - id: criminal-law-search-and-seizure-kitchen-arrest
    kind: mcq
    prompt: >-
      Officers lawfully arrest a man in his kitchen. What may they search for evidence as an incident
      of the arrest?
    options:
      - Every room on the same floor of the house as the kitchen
      - His person and the area within his reach
      - Only his outer clothing
      - The whole house and garage
    answer: His person and the area within his reach
    explanation: >-
      The exception covers the arrestee and the area from which he could grab a weapon or destroy
      evidence. Searching other rooms for evidence requires a warrant or another exception.
    authority: Chimel v. California, 395 U.S. 752 (1969)
  - id: criminal-law-search-and-seizure-lying-affiant
    kind: mcq
    prompt: >-
      A defendant makes a substantial showing that an officer knowingly put false statements,
      essential to probable cause, in a warrant affidavit. What should the defense request?
    options:
      - A bail hearing
      - A Franks hearing
      - A Daubert hearing
      - A Batson hearing
    answer: A Franks hearing
    explanation: >-
      Such a showing entitles the defendant to a hearing at which the warrant can be voided. A
      Daubert hearing concerns the reliability of expert testimony.
    authority: Franks v. Delaware, 438 U.S. 154 (1978)
  - id: criminal-law-search-and-seizure-school-purse
    kind: mcq
    prompt: >-
      A public school principal searches a student's bag for cigarettes. What does the Fourth
      Amendment require?
    options:
      - Probable cause and a warrant from a neutral judge
      - Nothing, as it does not apply
      - A parent's advance consent
      - Reasonable grounds and a reasonable scope
    answer: Reasonable grounds and a reasonable scope
    explanation: >-
      School officials are state actors, but they need only act reasonably in starting and conducting
      a search. Neither a warrant nor probable cause is required.
    authority: New Jersey v. T.L.O., 469 U.S. 325 (1985)
  - id: criminal-law-search-and-seizure-location-records
    kind: mcq
    prompt: >-
      Investigators want four months of a suspect's historical cell-site location records from
      a wireless carrier. With no emergency, what do they generally need?
    options:
      - A warrant based on probable cause
      - A supervisor's approval
      - The carrier's consent
      - A subpoena stating that the records are relevant
    answer: A warrant based on probable cause
    explanation: >-
      People have a reasonable expectation of privacy in the record of their movements. That a
      third party holds the data does not make a subpoena sufficient.
    authority: Carpenter v. United States, 585 U.S. 296 (2018)
  - id: criminal-law-search-and-seizure-checkpoint
    kind: mcq
    prompt: Which suspicionless highway checkpoint has the Supreme Court held unconstitutional?
    options:
      - One mainly for finding illegal drugs
      - One for detecting drunk drivers
      - One asking motorists about a recent hit-and-run
      - One near the border for immigration questioning
    answer: One mainly for finding illegal drugs
    explanation: >-
      A checkpoint may not have general crime control as its primary purpose. Sobriety checkpoints
      are allowed because they address an immediate threat to highway safety.
    authority: City of Indianapolis v. Edmond, 531 U.S. 32 (2000)
