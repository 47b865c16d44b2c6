id: criminal-law-trial-and-sentencing
areaId: criminal-law
title: Trial, sentencing and review
order: 6
isPremium: true
keyRules:
  - >-
    A defendant charged with an offense punishable by more than six months in prison has a right
    to an impartial jury, whose guilty verdict must be unanimous.
  - >-
    The accused may confront the prosecution's witnesses, compel defense witnesses to attend and
    choose whether to testify.
  - >-
    An acquittal is final, but a retrial is generally allowed after a hung jury or a reversal
    for trial error.
  - >-
    The federal Sentencing Guidelines are advisory, and the Eighth Amendment limits the harshest
    punishments.
  - >-
    A conviction is challenged first by direct appeal and afterward by collateral review, each
    with strict deadlines.
items:
  - id: criminal-law-trial-and-sentencing-double-jeopardy
    kind: term
    prompt: Double jeopardy
    answer: >-
      A second prosecution or punishment of a person for the same offense, which the Fifth Amendment
      forbids.
    explanation: >-
      Two offenses are different if each requires proof of an element that the other does not.
    authority: Blockburger v. United States, 284 U.S. 299 (1932)
  - id: criminal-law-trial-and-sentencing-hung-jury
    kind: term
    prompt: Hung jury
    answer: A panel that cannot reach the agreement needed for a verdict.
    explanation: The judge may declare a mistrial, and the government may try the case again.
    authority: Fed. R. Crim. P. 31(b)(3)
  - id: criminal-law-trial-and-sentencing-nullification
    kind: term
    prompt: Jury nullification
    answer: >-
      An acquittal returned in defiance of the evidence and the law because a conviction seems
      unjust.
    explanation: >-
      The verdict stands, but federal defendants have no right to an instruction inviting it.
    authority: Federal criminal jury practice
  - id: criminal-law-trial-and-sentencing-allocution
    kind: term
    prompt: Allocution
    answer: A defendant's personal statement to the judge before punishment is imposed.
    explanation: A federal judge must address the defendant directly and offer the opportunity.
    authority: Fed. R. Crim. P. 32(i)(4)(A)(ii)
  - id: criminal-law-trial-and-sentencing-presentence
    kind: term
    prompt: Presentence report
    answer: >-
      A court officer's written account of the offender's history and the offense, prepared to
      guide punishment.
    explanation: The defense reviews it closely, because errors can raise the guideline range.
    authority: Fed. R. Crim. P. 32(c), (d)
  - id: criminal-law-trial-and-sentencing-probation
    kind: term
    prompt: Probation
    answer: >-
      A sentence of supervision in the community that a court imposes in place of imprisonment.
    explanation: Violating its conditions can lead to revocation and a prison term.
    authority: 18 U.S.C. § 3561
  - id: criminal-law-trial-and-sentencing-parole
    kind: term
    prompt: Parole
    answer: >-
      Conditional early release from prison, granted by a board before the full term is served.
    explanation: >-
      The federal system abolished it for newer offenses and uses supervised release after the
      prison term.
    authority: Morrissey v. Brewer, 408 U.S. 471 (1972)
  - id: criminal-law-trial-and-sentencing-habeas
    kind: term
    prompt: Habeas corpus
    answer: A writ by which a prisoner asks a court to test whether the confinement is lawful.
    explanation: It is a separate civil proceeding rather than a step in the direct appeal.
    authority: 28 U.S.C. §§ 2241, 2254
  - id: criminal-law-trial-and-sentencing-commutation
    kind: term
    prompt: Commutation
    answer: An executive's reduction of a sentence that leaves the conviction in place.
    explanation: A pardon goes further by forgiving the offense.
    authority: U.S. Const. art. II, § 2, cl. 1
  - id: criminal-law-trial-and-sentencing-expungement
    kind: term
    prompt: Expungement
    answer: The court-ordered erasure or sealing of a person's criminal record.
    explanation: Eligibility depends mainly on state statutes and varies widely.
    authority: State expungement statutes
  - id: criminal-law-trial-and-sentencing-self-representation
    kind: tf
    prompt: >-
      A competent defendant who knowingly waives counsel has a constitutional right to conduct
      his or her own defense at trial.
    answer: true
    explanation: >-
      The Sixth Amendment includes a right of self-representation. The court may appoint standby
      counsel to assist.
    authority: Faretta v. California, 422 U.S. 806 (1975)
  - id: criminal-law-trial-and-sentencing-guidelines
    kind: tf
    prompt: >-
      A federal judge must impose a sentence within the range set by the Sentencing Guidelines.
    answer: false
    explanation: >-
      The Guidelines have been advisory since 2005. The judge must calculate and consider the
      range but may sentence outside it.
    authority: United States v. Booker, 543 U.S. 220 (2005)
  - id: criminal-law-trial-and-sentencing-jury-size
    kind: tf
    prompt: The Constitution bars a state from convicting a defendant with a jury of five.
    answer: true
    explanation: >-
      The Supreme Court has held that a criminal jury of fewer than six is too small to deliberate
      reliably and represent the community. Federal criminal juries ordinarily have 12 members.
    authority: Ballew v. Georgia, 435 U.S. 223 (1978)
  - id: criminal-law-trial-and-sentencing-bench-trial
    kind: tf
    prompt: A federal felony defendant has the right to a bench trial simply by waiving a jury.
    answer: false
    explanation: >-
      The waiver must be in writing, the government must consent and the court must approve. The
      defendant cannot insist on a bench trial.
    authority: Fed. R. Crim. P. 23(a)
  - id: criminal-law-trial-and-sentencing-who-decides-testimony
    kind: tf
    prompt: Defense counsel has the final say on whether the defendant testifies.
    answer: false
    explanation: >-
      Whether to testify is the defendant's own decision, made after advice from counsel. Counsel
      controls tactical matters, such as which objections to raise.
    authority: Rock v. Arkansas, 483 U.S. 44 (1987); ABA Model Rule 1.2(a)
  - id: criminal-law-trial-and-sentencing-ineffective-counsel
    kind: mcq
    prompt: A convicted defendant claims ineffective assistance of counsel. What must she show?
    options:
      - Deficient performance and a reasonable probability of a different result
      - That another lawyer would have used a different strategy
      - Deficient performance, whether or not it mattered
      - That she is actually innocent of the charge
    answer: Deficient performance and a reasonable probability of a different result
    explanation: >-
      The defendant must prove both objectively unreasonable performance and prejudice. An error
      that could not have affected the outcome is not enough.
    authority: Strickland v. Washington, 466 U.S. 668 (1984)
  - id: criminal-law-trial-and-sentencing-second-sovereign
    kind: mcq
    prompt: >-
      A defendant is acquitted of bank robbery in state court. The United States then charges
      the same robbery under federal law. Is the federal case barred?
    options:
      - Yes, because the first verdict is final
      - No, because separate sovereigns may each prosecute
      - No, but only if there is new evidence
      - Yes, because the conduct is the same
    answer: No, because separate sovereigns may each prosecute
    explanation: >-
      An offense against state law and one against federal law are different offenses for double
      jeopardy purposes. The identity of the conduct does not matter.
    authority: Gamble v. United States, 587 U.S. 678 (2019)
  - id: criminal-law-trial-and-sentencing-absent-witness
    kind: mcq
    prompt: >-
      A witness gave the police a formal statement accusing the defendant, then died of natural
      causes before trial. The defense never had a chance to question her. What bars the statement?
    options:
      - The Compulsory Process Clause
      - The best evidence rule
      - The exclusionary rule
      - The Confrontation Clause
    answer: The Confrontation Clause
    explanation: >-
      A testimonial statement of an absent witness is generally inadmissible against the
      defendant unless the witness is unavailable and the defendant had a prior opportunity to
      cross-examine. The exclusionary rule concerns illegally obtained evidence.
    authority: Crawford v. Washington, 541 U.S. 36 (2004)
  - id: criminal-law-trial-and-sentencing-prosecution-rests
    kind: mcq
    prompt: >-
      The government rests its federal case without any evidence of one element. What is the proper
      defense motion?
    options:
      - A motion to suppress
      - A motion for a judgment of acquittal
      - A motion for summary judgment
      - A motion in arrest of judgment
    answer: A motion for a judgment of acquittal
    explanation: >-
      The court must enter an acquittal when the evidence is insufficient to sustain a conviction.
      Summary judgment exists only in civil cases.
    authority: Fed. R. Crim. P. 29(a)
  - id: criminal-law-trial-and-sentencing-appeal-deadline
    kind: mcq
    prompt: >-
      Judgment is entered against a federal criminal defendant. No post-trial motion or government
      appeal is filed. How long does the defendant have to file a notice of appeal?
    options:
      - 30 days
      - 14 days
      - 10 days
      - 60 days
    answer: 14 days
    explanation: >-
      A criminal defendant has 14 days from the entry of judgment. Thirty days is the usual period
      in civil cases and for government appeals in criminal cases.
    authority: Fed. R. App. P. 4(b)(1)(A)
  - id: criminal-law-trial-and-sentencing-ten-to-two
    kind: mcq
    prompt: >-
      A state jury votes 10 to 2 to convict a defendant of armed robbery. Under current law, may
      the court enter a conviction?
    options:
      - Yes, if state law permits that vote
      - No, all jurors must agree
      - Yes, because it is not a capital case
      - No, at least 11 jurors must agree
    answer: No, all jurors must agree
    explanation: >-
      The Sixth Amendment requires a unanimous verdict to convict of a serious offense in state
      as well as federal court. Older decisions allowing state law to provide otherwise were overruled
      in 2020.
    authority: Ramos v. Louisiana, 590 U.S. 83 (2020)
  - id: criminal-law-trial-and-sentencing-attachment
    kind: mcq
    prompt: In a jury trial, when does jeopardy attach?
    options:
      - When the first witness is sworn
      - When deliberations begin
      - When the jury is sworn
      - When the indictment is returned
    answer: When the jury is sworn
    explanation: >-
      Jeopardy attaches once the jury is empaneled and sworn. The swearing of the first witness
      is the point used in a bench trial.
    authority: U.S. Const. amend. V; Double jeopardy doctrine
  - id: criminal-law-trial-and-sentencing-two-terms
    kind: mcq
    prompt: >-
      A defendant receives concurrent sentences of three years and five years. Ignoring credits,
      how long is the total prison term?
    options:
      - Three years
      - Five years
      - Fifteen years
      - Eight years
    answer: Five years
    explanation: >-
      Concurrent sentences run at the same time, so the longest one controls. Consecutive sentences
      would total eight years.
    authority: 18 U.S.C. § 3584
  - id: criminal-law-trial-and-sentencing-closing-comment
    kind: mcq
    prompt: >-
      In closing argument, a prosecutor says that an innocent person would have taken the stand.
      Which right does the remark violate?
    options:
      - The privilege against self-incrimination
      - The right to confront the prosecution's witnesses
      - The right to compulsory process
      - The right to a public trial
    answer: The privilege against self-incrimination
    explanation: >-
      The prosecution may not ask the jury to infer guilt from a defendant's decision not to testify.
      Confrontation concerns the chance to cross-examine accusers.
    authority: Griffin v. California, 380 U.S. 609 (1965)
  - id: criminal-law-trial-and-sentencing-strikes-by-race
    kind: mcq
    prompt: >-
      A prosecutor uses peremptory strikes on every Black prospective juror, and the defense makes
      a prima facie showing of discrimination. What happens next?
    options:
      - The court must dismiss the charges
      - Nothing, as such strikes need no reason
      - The prosecutor must give race-neutral reasons
      - The prosecutor must show grounds amounting to a challenge for cause
    answer: The prosecutor must give race-neutral reasons
    explanation: >-
      The burden shifts to the prosecutor to explain, and the court then decides whether discrimination
      was proved. The explanation need not rise to the level of cause.
    authority: Batson v. Kentucky, 476 U.S. 79 (1986)
  - id: criminal-law-trial-and-sentencing-raised-maximum
    kind: mcq
    prompt: >-
      A statute raises the maximum sentence from 10 to 20 years if the crime was motivated by
      bias. The defendant contests that fact and has not waived a jury. Who must find it?
    options:
      - The jury, by a preponderance
      - The jury, beyond a reasonable doubt
      - The judge, beyond a reasonable doubt
      - The judge, by a preponderance of the evidence
    answer: The jury, beyond a reasonable doubt
    explanation: >-
      Any fact other than a prior conviction that raises the statutory maximum must be proved
      to a jury beyond a reasonable doubt. Calling it a sentencing factor does not let the judge
      decide it.
    authority: Apprendi v. New Jersey, 530 U.S. 466 (2000)
  - id: criminal-law-trial-and-sentencing-retrial-after-reversal
    kind: mcq
    prompt: >-
      An appellate court reverses a conviction. Which ground for the reversal bars a retrial?
    options:
      - Hearsay was wrongly admitted
      - The jury instructions misstated the law
      - A juror was biased
      - The evidence was legally insufficient
    answer: The evidence was legally insufficient
    explanation: >-
      A reversal for insufficient evidence is the equivalent of an acquittal. A reversal for trial
      error, such as a faulty instruction, permits a new trial.
    authority: Burks v. United States, 437 U.S. 1 (1978)
  - id: criminal-law-trial-and-sentencing-juvenile-offender
    kind: mcq
    prompt: >-
      A defendant committed murder at 17 and is tried as an adult at 19. Which sentence does the
      Eighth Amendment categorically forbid?
    options:
      - Forty years
      - Life with the possibility of parole
      - The death penalty
      - Any adult prison term
    answer: The death penalty
    explanation: >-
      A person who was under 18 at the time of the crime may not be executed. Age at trial does
      not matter, and long prison terms remain available.
    authority: Roper v. Simmons, 543 U.S. 551 (2005)
  - id: criminal-law-trial-and-sentencing-state-prisoner
    kind: mcq
    prompt: >-
      A state prisoner wants a federal court to review a constitutional claim that he has not
      yet raised in the state courts, where review is still available. What must he ordinarily
      do first?
    options:
      - Seek a federal pardon
      - Obtain the governor's written consent
      - Serve a year of the sentence
      - Exhaust his state remedies
    answer: Exhaust his state remedies
    explanation: >-
      A federal court generally may not grant habeas relief until the state courts have had a
      fair chance to decide the claim. One year is the limitations period for the petition, not
      a waiting period.
    authority: 28 U.S.C. §§ 2244(d), 2254(b)(1)
  - id: criminal-law-trial-and-sentencing-new-evidence
    kind: mcq
    prompt: >-
      After a federal guilty verdict, the defense finds important evidence that it could not have
      discovered earlier. How long after the verdict may it move for a new trial on that ground?
    options:
      - Fourteen days
      - Three years
      - One year
      - Without time limit
    answer: Three years
    explanation: >-
      A motion based on newly discovered evidence may be filed within three years after the verdict.
      The 14-day limit applies to all other grounds.
    authority: Fed. R. Crim. P. 33(b)
  - id: criminal-law-trial-and-sentencing-victim-losses
    kind: mcq
    prompt: >-
      A federal court orders a convicted swindler to repay the money that his victims lost. What
      is this part of the sentence?
    options:
      - Restitution
      - A special assessment
      - Criminal forfeiture
      - A fine
    answer: Restitution
    explanation: >-
      Restitution compensates the victims for their losses. Fines and forfeited property go to
      the government.
    authority: 18 U.S.C. § 3663A
