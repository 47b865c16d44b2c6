id: prolonged-traffic-stop
areaId: criminal-law
title: A traffic stop and a dog sniff
order: 10
isPremium: true
timeLimitMin: 90
task: >-
  The firm represents a driver charged with possessing a controlled substance. Write an office
  memorandum on whether a motion to suppress the evidence under the Tamarack statute is likely
  to succeed. Address the prosecutor's arguments. Do not discuss constitutional law.


  The State of Tamarack and its authorities are fictional. Use only the materials provided, and
  write no more than 700 words.
facts: >-
  Today is March 23, 2026. At 9:10 p.m. on January 17, 2026, a Tamarack patrol officer stopped
  our client, a 26-year-old warehouse worker, for driving with a broken taillight. The client
  agrees that the light was broken. He was alone in a gray sedan that he had bought the previous
  summer.


  The officer's body camera recorded the stop. The client produced a valid license, registration
  and proof of insurance. He said that he was driving home from his brother's apartment, and he
  never changed that account. A records check showed no warrants. At 9:19 p.m., the officer
  handed back the documents with a completed written warning.


  The officer then asked to search the car, and the client said no. The officer replied, "Then
  sit tight. You're not going anywhere until the dog gets here." The client said, "Okay," and
  stayed in his seat. The officer radioed for a drug detection dog and did nothing more about
  the taillight. The dog arrived at 9:31 p.m. and alerted at the trunk at 9:33 p.m. In the
  trunk, the officer found a bag of 60 pills that later tested positive as a controlled
  substance.


  The officer's report gives three reasons for calling the dog: the client's hands shook when he
  handed over his license, an air freshener hung from the mirror, and the client refused a
  search. The report mentions no odor of drugs, sign of impairment or contraband in view. The
  dog's certification was current. The pills are the only evidence of the offense.


  The prosecutor argues that the delay was trivial, that the officer had reasonable suspicion
  and that the client agreed to wait. She cites State v. Van Driver. The client has no criminal
  record and is taking evening classes in welding.
authorities:
  - title: Tamarack Code § 52-214, Traffic stops (fictional)
    text: >-
      (a) An officer may stop a vehicle for an observed traffic or equipment violation and may
      detain the driver for the time reasonably needed to check records and issue a citation or
      warning.


      (b) Any further detention requires the driver's voluntary consent or a reasonable
      suspicion, based on specific facts, of another offense.


      (c) Evidence obtained as a result of a detention that violates this section must be
      suppressed.
  - title: State v. Motorist (fictional Tamarack Supreme Court 2018)
    text: >-
      After issuing a ticket, an officer held a nervous driver for six minutes to await a dog.
      We order suppression. Section 52-214 has no exception for brief delays. Suspicion is
      judged on all the circumstances together, but ordinary nervousness and items common in
      innocent drivers' cars do not suffice, even in combination. A refusal to permit a search
      may not be considered at all. Nor does a driver consent by submitting to an officer's
      command.
  - title: State v. Van Driver (fictional Tamarack Court of Appeals 2021)
    text: >-
      A second officer walked a dog around a van while the first was still diligently checking
      the driver's license. Because the sniff added no time to the stop, it required no
      suspicion. We add that a longer detention would have been justified: the van smelled
      strongly of a chemical used to make drugs, and the driver gave two conflicting accounts of
      his trip. The denial of suppression is affirmed.
modelAnswer: >-
  MEMORANDUM


  To: Supervising attorney


  From: Paralegal


  Date: March 23, 2026


  Re: Motion to suppress the pills found in the client's trunk


  QUESTION PRESENTED


  Must evidence be suppressed under Tamarack Code § 52-214 when an officer, after issuing a
  warning, held a nervous driver for 14 minutes until a dog alerted?


  BRIEF ANSWER


  Probably yes. The initial stop was lawful, but the officer extended it without reasonable
  suspicion or voluntary consent.


  FACTS


  On January 17, 2026, an officer stopped the client at 9:10 p.m. for a broken taillight. At
  9:19 p.m., the officer returned the client's documents with a written warning. When the client
  refused a search, the officer said, "You're not going anywhere until the dog gets here." The
  client answered, "Okay." The dog alerted at 9:33 p.m., and the officer found 60 pills in the
  trunk. The officer's stated grounds were shaking hands, an air freshener and the refusal.


  DISCUSSION


  The initial stop was lawful. An officer may stop a car for an equipment violation and hold the
  driver long enough to check records and issue a warning. § 52-214(a). The taillight was
  admittedly broken. The officer's authority to hold the client ended at 9:19 p.m., however,
  when the warning was complete.


  Any further detention requires reasonable suspicion or voluntary consent. § 52-214(b). State
  v. Motorist recognizes no exception for brief delays and ordered suppression after six
  minutes. The 14-minute delay here was more than twice as long. State v. Van Driver allowed a
  sniff without suspicion only because it took place during the license check and added no time.
  This dog was not even called until the traffic work was finished.


  The officer lacked reasonable suspicion. Under Motorist, ordinary nervousness and common items
  are insufficient even together, and a refusal to permit a search cannot be considered. Once
  the refusal is set aside, only shaking hands and an air freshener remain. The prosecutor may
  argue that air fresheners can mask drugs, but many innocent drivers have them. Van Driver
  involved a chemical odor and conflicting stories. Here the officer reported no odor, and the
  client's account never changed.


  The client did not consent. Submitting to a command is not consent under Motorist. The client
  had just refused a search, and he said "Okay" only after being told that he could not leave.


  Evidence that results from an unlawful detention must be suppressed. § 52-214(c). Without the
  added detention, the client would have left before the dog arrived. The alert and the
  discovery of the pills both resulted from that detention.


  CONCLUSION


  The motion will probably succeed. Because the pills are the only evidence of the offense,
  suppression would probably end the prosecution. I recommend that we obtain the dispatch log to
  confirm the times and offer the body camera recording with the motion.
rubric:
  analysis:
    - >-
      Concedes that the stop was lawful and identifies 9:19 p.m. as the time when its purpose
      was complete.
    - >-
      Uses Motorist to reject the trivial-delay argument, and distinguishes Van Driver because
      that sniff added no time.
    - >-
      Disregards the refusal and finds the shaking hands and the air freshener insufficient for
      reasonable suspicion.
    - >-
      Explains that "Okay" was submission rather than consent, and concludes that the pills must
      be suppressed.
  organization:
    - A heading names the recipient, the writer and the subject.
    - >-
      The question and a brief answer come before the discussion, and a conclusion closes it.
    - Each rule is stated, with its source, before it is applied to the facts.
    - The delay, reasonable suspicion and consent are discussed separately.
  grammar:
    - >-
      Apart from headings and a short yes or no, there is no fragment, run-on or comma splice.
    - Subjects and verbs agree, and each pronoun has one clear antecedent.
    - Past events are in the past tense, and rules now in force are in the present tense.
    - A careful proofreading finds no more than two errors of spelling or punctuation.
  concision:
    - The response is no longer than 700 words.
    - >-
      No sentence runs past 40 words, and none uses filler such as "it should be noted that."
    - The client's age, job and classes and the color of his car are left out.
    - >-
      The lawful initial stop, which is undisputed, takes no more than one short paragraph.
