id: criminal-law-pretrial
areaId: criminal-law
title: Confessions, charges and pleas
order: 5
isPremium: true
keyRules:
  - >-
    Miranda warnings are required before the police interrogate a person who is in custody.
  - >-
    The privilege against self-incrimination covers compelled testimony, not physical evidence.
  - >-
    The Sixth Amendment right to counsel attaches when formal proceedings begin and applies at
    each critical stage.
  - >-
    A federal felony is charged by grand jury indictment unless the defendant waives that right.
  - >-
    A guilty plea must be knowing and voluntary, and a federal court must find a factual basis
    for it.
items:
  - id: criminal-law-pretrial-indictment
    kind: term
    prompt: Indictment
    answer: A formal criminal charge approved by a grand jury.
    explanation: It is also called a true bill, and a refusal to charge is called a no bill.
    authority: Fed. R. Crim. P. 7(a)
  - id: criminal-law-pretrial-information
    kind: term
    prompt: Information
    answer: A formal criminal charge filed by a prosecutor alone.
    explanation: >-
      In federal court it is used for misdemeanors and for felonies when the defendant waives
      indictment.
    authority: Fed. R. Crim. P. 7(b)
  - id: criminal-law-pretrial-arraignment
    kind: term
    prompt: Arraignment
    answer: >-
      The court proceeding at which the accused is told the formal charges and asked to plead.
    explanation: In federal court it follows the filing of the indictment or information.
    authority: Fed. R. Crim. P. 10(a)
  - id: criminal-law-pretrial-preliminary-hearing
    kind: term
    prompt: Preliminary hearing
    answer: >-
      An adversarial proceeding at which a judge decides whether probable cause supports holding
      the accused for trial.
    explanation: >-
      The defense may cross-examine witnesses, which makes it a useful preview of the case.
    authority: Fed. R. Crim. P. 5.1
  - id: criminal-law-pretrial-booking
    kind: term
    prompt: Booking
    answer: >-
      The police procedure of recording an arrest and taking the suspect's fingerprints and photograph.
    explanation: It is an administrative step and takes place without a judge.
    authority: Criminal procedure usage
  - id: criminal-law-pretrial-recognizance
    kind: term
    prompt: Release on recognizance
    answer: Freedom before trial on a promise to return to court, with no money posted.
    explanation: It is meant for defendants who are unlikely to flee or endanger anyone.
    authority: 18 U.S.C. § 3142(b)
  - id: criminal-law-pretrial-nolo
    kind: term
    prompt: Nolo contendere
    answer: A plea that accepts conviction while neither admitting nor disputing the charge.
    explanation: >-
      Unlike a guilty plea, it generally cannot be used against the defendant as an admission
      in a civil suit.
    authority: Fed. R. Crim. P. 11(a); Fed. R. Evid. 410(a)(2)
  - id: criminal-law-pretrial-alford
    kind: term
    prompt: Alford plea
    answer: A guilty plea entered by a defendant who continues to assert innocence.
    explanation: A court may accept it when the record contains strong evidence of guilt.
    authority: North Carolina v. Alford, 400 U.S. 25 (1970)
  - id: criminal-law-pretrial-brady
    kind: term
    prompt: Brady material
    answer: >-
      Evidence favorable to the accused and significant to guilt or punishment, which the prosecution
      must disclose.
    explanation: Withholding it violates due process even if the prosecutor acted in good faith.
    authority: Brady v. Maryland, 373 U.S. 83 (1963)
  - id: criminal-law-pretrial-use-immunity
    kind: term
    prompt: Use immunity
    answer: >-
      Protection that bars a witness's compelled testimony from being offered to prosecute that
      witness.
    explanation: >-
      When it also covers derived evidence, the witness can be ordered to testify but can still
      be prosecuted on independent proof.
    authority: Kastigar v. United States, 406 U.S. 441 (1972)
  - id: criminal-law-pretrial-state-grand-jury
    kind: tf
    prompt: The U.S. Constitution requires states to use grand juries to charge felonies.
    answer: false
    explanation: >-
      The Fifth Amendment's grand jury clause has not been applied to the states. Many states
      charge felonies by information.
    authority: Hurtado v. California, 110 U.S. 516 (1884)
  - id: criminal-law-pretrial-judge-bargaining
    kind: tf
    prompt: A federal judge may not take part in plea negotiations.
    answer: true
    explanation: >-
      The parties negotiate, and the court must not participate in the discussions. The judge
      reviews the agreement afterward.
    authority: Fed. R. Crim. P. 11(c)(1)
  - id: criminal-law-pretrial-unwarned-arrest
    kind: tf
    prompt: An arrest is invalid if the officer does not give Miranda warnings while making it.
    answer: false
    explanation: >-
      Warnings are a condition of using statements from custodial questioning, not of making an
      arrest. If there is no interrogation, their absence has no effect.
    authority: Miranda v. Arizona, 384 U.S. 436 (1966)
  - id: criminal-law-pretrial-preventive-detention
    kind: tf
    prompt: A federal court may deny pretrial release because the defendant is dangerous.
    answer: true
    explanation: >-
      After a hearing, the court may order detention if no conditions will reasonably assure community
      safety. The Eighth Amendment forbids excessive bail but does not guarantee release.
    authority: United States v. Salerno, 481 U.S. 739 (1987); 18 U.S.C. § 3142(e)
  - id: criminal-law-pretrial-impeachment
    kind: tf
    prompt: >-
      A voluntary statement taken without Miranda warnings may be used to impeach the defendant's
      trial testimony.
    answer: true
    explanation: >-
      The statement is barred from the prosecution's main case but may be used to attack credibility.
      A coerced statement cannot be used even for that.
    authority: Harris v. New York, 401 U.S. 222 (1971)
  - id: criminal-law-pretrial-asks-for-lawyer
    kind: mcq
    prompt: >-
      After receiving Miranda warnings, a suspect in custody says, "I want a lawyer." What must
      the police do?
    options:
      - Limit their questions to other crimes
      - Pause for two hours and then give new warnings
      - Continue until a lawyer arrives
      - Stop questioning until counsel is present or he reopens the talk
    answer: Stop questioning until counsel is present or he reopens the talk
    explanation: >-
      A clear request for counsel ends the interrogation unless a lawyer is present or the suspect
      initiates further discussion. The bar covers questions about any crime.
    authority: Edwards v. Arizona, 451 U.S. 477 (1981)
  - id: criminal-law-pretrial-patrol-car-remark
    kind: mcq
    prompt: >-
      A handcuffed suspect who has not been warned blurts out, unprompted, "I took the money."
      Is the statement admissible under Miranda?
    options:
      - No, because he had not been warned
      - Yes, because he was not yet in custody
      - Yes, because it did not result from interrogation
      - No, because he had no lawyer
    answer: Yes, because it did not result from interrogation
    explanation: >-
      Miranda applies only when custody and interrogation are both present. He was in custody,
      but volunteered statements are not barred.
    authority: Miranda v. Arizona, 384 U.S. 436 (1966)
  - id: criminal-law-pretrial-lost-motion
    kind: mcq
    prompt: >-
      A federal defendant loses a suppression motion. She wants to plead guilty but still appeal
      that ruling. What should she seek?
    options:
      - A conditional plea, with court and government consent
      - An ordinary plea of nolo contendere
      - An immediate interlocutory appeal
      - A bill of particulars
    answer: A conditional plea, with court and government consent
    explanation: >-
      A conditional plea reserves in writing the right to appeal a specified pretrial ruling.
      An unconditional plea, including nolo contendere, generally gives up that challenge.
    authority: Fed. R. Crim. P. 11(a)(2)
  - id: criminal-law-pretrial-noncitizen-plea
    kind: mcq
    prompt: >-
      A noncitizen client is considering a guilty plea that will clearly lead to deportation.
      What does the Sixth Amendment require of defense counsel?
    options:
      - Advising the client of that consequence before the plea
      - Getting an immigration judge's approval
      - Refusing to let the client plead
      - Leaving the subject to the judge
    answer: Advising the client of that consequence before the plea
    explanation: >-
      Effective assistance includes advice on whether a plea carries a risk of deportation. The
      court's general warning does not relieve counsel of that duty.
    authority: Padilla v. Kentucky, 559 U.S. 356 (2010)
  - id: criminal-law-pretrial-compelled-acts
    kind: mcq
    prompt: >-
      Which compelled act by a suspect implicates the Fifth Amendment privilege against self-incrimination?
    options:
      - Standing in a lineup wearing a hat
      - Saying where he hid a gun
      - Giving a sample of his handwriting
      - Providing a set of fingerprints
    answer: Saying where he hid a gun
    explanation: >-
      The privilege covers compelled communications that disclose what a person knows. Fingerprints,
      lineups and handwriting samples are physical evidence.
    authority: Schmerber v. California, 384 U.S. 757 (1966)
  - id: criminal-law-pretrial-speedy-trial-clock
    kind: mcq
    prompt: >-
      Under the federal Speedy Trial Act, apart from excluded time, trial must begin within how
      long after the later of the indictment or first appearance?
    options:
      - 70 days
      - One year
      - 180 days
      - 120 days
    answer: 70 days
    explanation: >-
      The Act allows 70 days, although pretrial motions and other listed delays stop the clock.
      A separate 30-day limit runs from arrest to indictment.
    authority: 18 U.S.C. § 3161(c)(1)
  - id: criminal-law-pretrial-grand-jury-room
    kind: mcq
    prompt: >-
      A client is subpoenaed to testify before a federal grand jury. Who may be in the room during
      the testimony?
    options:
      - The supervising judge
      - The prosecutor
      - The target's defense counsel
      - The client's lawyer
    answer: The prosecutor
    explanation: >-
      Only government attorneys, the witness, needed interpreters and a reporter or recorder operator
      may join the jurors. The witness's lawyer waits outside.
    authority: Fed. R. Crim. P. 6(d)(1)
  - id: criminal-law-pretrial-refuses-to-plead
    kind: mcq
    prompt: >-
      At a federal arraignment, the defendant refuses to enter any plea. What must the court do?
    options:
      - Enter a plea of nolo contendere
      - Enter a not guilty plea
      - Postpone the case until a plea is made
      - Hold the defendant in contempt
    answer: Enter a not guilty plea
    explanation: >-
      The court enters a plea of not guilty for a defendant who will not plead. Silence is not
      treated as declining to contest the charge.
    authority: Fed. R. Crim. P. 11(a)(4)
  - id: criminal-law-pretrial-roadside-question
    kind: mcq
    prompt: >-
      During a routine traffic stop, an officer asks a driver whether she has been drinking. She
      says yes. No warnings were given. Why is the answer admissible?
    options:
      - She was not in custody for Miranda purposes
      - Drivers waive their rights by getting a license
      - Miranda does not apply to misdemeanor or traffic offenses
      - The question was not interrogation
    answer: She was not in custody for Miranda purposes
    explanation: >-
      An ordinary traffic stop is brief and public and does not amount to custody. Miranda does
      apply to minor offenses once a person is in custody.
    authority: Berkemer v. McCarty, 468 U.S. 420 (1984)
  - id: criminal-law-pretrial-hidden-gun
    kind: mcq
    prompt: >-
      Officers arrest a suspect in a crowded store, see his empty holster and ask where the gun
      is before giving warnings. Which exception admits his answer?
    options:
      - Public safety
      - Routine booking questions
      - Good faith
      - Inevitable discovery
    answer: Public safety
    explanation: >-
      Questions reasonably prompted by an immediate danger may precede the warnings. The booking
      exception covers only biographical questions such as name and address.
    authority: New York v. Quarles, 467 U.S. 649 (1984)
  - id: criminal-law-pretrial-misdemeanor-jail
    kind: mcq
    prompt: >-
      An indigent state defendant charged with a misdemeanor asks for appointed counsel and is
      refused. Under the U.S. Constitution, what follows if she is convicted?
    options:
      - She cannot be fined or given any other penalty
      - She may be jailed up to six months
      - She cannot be sentenced to jail
      - She may be jailed up to a year
    answer: She cannot be sentenced to jail
    explanation: >-
      No one may be imprisoned for any offense without having had or waived counsel. Six months
      is the dividing line for a jury trial, not for counsel.
    authority: Argersinger v. Hamlin, 407 U.S. 25 (1972)
  - id: criminal-law-pretrial-lineup-after-charge
    kind: mcq
    prompt: >-
      After a defendant is indicted, at which identification procedure for that charge does he
      have a right to have counsel present?
    options:
      - A DNA analysis
      - A photo array shown to a witness
      - A fingerprint comparison
      - An in-person lineup
    answer: An in-person lineup
    explanation: >-
      A live lineup after formal charges is a critical stage of the prosecution. A photo array
      is not, because the accused is not present.
    authority: >-
      United States v. Wade, 388 U.S. 218 (1967); United States v. Ash, 413 U.S. 300 (1973)
  - id: criminal-law-pretrial-indicted-first
    kind: mcq
    prompt: >-
      A federal defendant is arrested on a complaint and then indicted before the date set for
      the preliminary hearing. What happens to that hearing?
    options:
      - It is no longer required
      - It becomes the trial
      - It is held before the grand jury
      - It must still be held within 14 days
    answer: It is no longer required
    explanation: >-
      The grand jury has already found probable cause, so no hearing is needed. The 14-day limit
      applies to a defendant in custody who has not been indicted.
    authority: Fed. R. Crim. P. 5.1(a)(2), (c)
  - id: criminal-law-pretrial-grand-jury-vote
    kind: mcq
    prompt: How many federal grand jurors must concur to return an indictment?
    options:
      - All who are present
      - All 23 members
      - At least 9
      - At least 12
    answer: At least 12
    explanation: >-
      A federal grand jury has 16 to 23 members, and 12 must agree. Unanimity is required of the
      trial jury, not the grand jury.
    authority: Fed. R. Crim. P. 6(a)(1), (f)
  - id: criminal-law-pretrial-recommended-sentence
    kind: mcq
    prompt: >-
      Under a federal plea agreement, the prosecutor makes a nonbinding recommendation of probation.
      After giving the required warning, the judge imposes prison. What are the defendant's rights?
    options:
      - There is no right to withdraw the plea
      - The judge must impose probation
      - The plea may be withdrawn automatically on request
      - The charge must be dismissed
    answer: There is no right to withdraw the plea
    explanation: >-
      A recommendation does not bind the court, and its rejection gives no right to withdraw.
      Withdrawal is allowed when a court rejects an agreement for a specific, binding sentence.
    authority: Fed. R. Crim. P. 11(c)(3)(B)
  - id: criminal-law-pretrial-mostly-silent
    kind: mcq
    prompt: >-
      A suspect who understands the Miranda warnings stays mostly silent for two hours, then answers
      a question and incriminates himself. Did his silence invoke his rights?
    options:
      - Yes, after the first hour
      - No, an invocation must be made in a signed writing
      - No, an invocation must be unambiguous
      - Yes, as he signed no waiver
    answer: No, an invocation must be unambiguous
    explanation: >-
      A suspect must clearly say that he wishes to remain silent, and a spoken statement is enough.
      A voluntary answer after understood warnings is an implied waiver, with no signature needed.
    authority: Berghuis v. Thompkins, 560 U.S. 370 (2010)
