id: ethics-attorney-client-privilege
areaId: ethics
title: Attorney-client privilege
order: 4
isPremium: true
keyRules:
  - >-
    The privilege protects confidential communications between lawyer and client made to obtain
    or give legal advice.
  - It extends to paralegals and other agents who help the lawyer give that advice.
  - >-
    It protects the communication, not the underlying facts or documents that already existed.
  - >-
    The client holds the privilege and can lose it by sharing the communication with outsiders.
  - It does not cover communications made to further a crime or fraud.
items:
  - id: ethics-attorney-client-privilege-privilege
    kind: term
    prompt: Attorney-client privilege
    answer: >-
      The evidence rule that shields confidential exchanges made to obtain legal advice from compelled
      disclosure.
    explanation: Its purpose is to encourage clients to tell their lawyers everything.
    authority: Upjohn Co. v. United States, 449 U.S. 383 (1981)
  - id: ethics-attorney-client-privilege-holder
    kind: term
    prompt: Holder of the privilege
    answer: The person entitled to claim or give up the protection for a communication.
    explanation: >-
      This is the client, although the lawyer asserts the protection on the client's behalf.
    authority: Common law, majority rule
  - id: ethics-attorney-client-privilege-crime-fraud
    kind: term
    prompt: Crime-fraud exception
    answer: >-
      The rule denying protection when a client uses a lawyer's advice to further ongoing or future
      wrongdoing.
    explanation: It does not reach a client's request for advice about past conduct.
    authority: United States v. Zolin, 491 U.S. 554 (1989)
  - id: ethics-attorney-client-privilege-upjohn-warning
    kind: term
    prompt: Upjohn warning
    answer: >-
      Notice to an employee that counsel represents only the company, which may disclose the interview.
    explanation: It keeps the employee from believing that the company's lawyer is a personal
      lawyer.
    authority: ABA Model Rule 1.13(f)
  - id: ethics-attorney-client-privilege-common-interest
    kind: term
    prompt: Common interest doctrine
    answer: >-
      The rule letting separately represented parties with a shared legal goal exchange protected
      material without waiver.
    explanation: Codefendants who coordinate a defense often rely on it.
    authority: Common law, majority rule
  - id: ethics-attorney-client-privilege-subject-matter-waiver
    kind: term
    prompt: Subject-matter waiver
    answer: >-
      Loss of protection for undisclosed communications on the same topic as one that was revealed.
    explanation: >-
      In a federal proceeding it follows only an intentional waiver, and only when fairness requires
      that the communications be considered together.
    authority: Fed. R. Evid. 502(a)
  - id: ethics-attorney-client-privilege-at-issue-waiver
    kind: term
    prompt: At-issue waiver
    answer: Loss of protection that results from basing a claim or defense on a lawyer's advice.
    explanation: A party may not rely on advice and also hide what the advice was.
    authority: Common law, majority rule
  - id: ethics-attorney-client-privilege-in-camera
    kind: term
    prompt: In camera review
    answer: A judge's private examination of disputed material.
    explanation: >-
      It lets the court rule on a privilege claim without showing the material to the opponent.
    authority: United States v. Zolin, 491 U.S. 554 (1989)
  - id: ethics-attorney-client-privilege-control-group
    kind: term
    prompt: Control group test
    answer: >-
      The narrow view that protects only the communications of a company's top decision makers
      with its counsel.
    explanation: Federal courts reject it, although a few states still use it.
    authority: Upjohn Co. v. United States, 449 U.S. 383 (1981)
  - id: ethics-attorney-client-privilege-kovel
    kind: term
    prompt: Kovel doctrine
    answer: >-
      The rule extending protection to an outside professional whom a lawyer engages to help interpret
      a client's information.
    explanation: >-
      The classic example is an accountant who explains a client's books so that the lawyer can
      advise.
    authority: United States v. Kovel, 296 F.2d 918 (2d Cir. 1961)
  - id: ethics-attorney-client-privilege-after-death
    kind: tf
    prompt: >-
      In federal court, the attorney-client privilege generally survives the client's death.
    answer: true
    explanation: >-
      Clients might hold back if their words could be exposed after death. The main exception
      is for disputes among those who claim through the client's estate.
    authority: Swidler & Berlin v. United States, 524 U.S. 399 (1998)
  - id: ethics-attorney-client-privilege-label
    kind: tf
    prompt: Marking an email "Privileged and Confidential" makes it privileged.
    answer: false
    explanation: >-
      Privilege depends on who communicated, in what confidence and for what purpose. A label
      alerts readers but cannot protect a message that fails those tests.
    authority: Common law, majority rule
  - id: ethics-attorney-client-privilege-no-hire
    kind: tf
    prompt: >-
      A confidential consultation about hiring a lawyer can be privileged even though the lawyer
      is never hired or paid.
    answer: true
    explanation: >-
      The privilege covers a person who consults a lawyer to obtain legal services. Neither a
      fee nor an engagement is required.
    authority: Common law, majority rule
  - id: ethics-attorney-client-privilege-client-identity
    kind: tf
    prompt: >-
      A client's identity and the amount of the fee are ordinarily covered by the attorney-client
      privilege.
    answer: false
    explanation: >-
      Those facts usually reveal no confidential communication, so a court can compel them. They
      are still covered by the broader ethical duty against voluntary disclosure.
    authority: Common law, majority rule
  - id: ethics-attorney-client-privilege-lawyer-advice
    kind: tf
    prompt: >-
      The privilege covers what a client tells the lawyer but not the advice that the lawyer gives
      in return.
    answer: false
    explanation: >-
      The privilege runs in both directions. The lawyer's confidential advice is protected along
      with the client's request for it.
    authority: Upjohn Co. v. United States, 449 U.S. 383 (1981)
  - id: ethics-attorney-client-privilege-paralegal-subpoena
    kind: mcq
    prompt: >-
      At a lawyer's direction, a paralegal privately interviews a client about an accident. The
      opponent later subpoenas the paralegal to repeat what the client said. Is the interview
      privileged?
    options:
      - Yes, but only if the paralegal is certified
      - No, because no lawyer was in the room
      - Yes, because the paralegal was acting as the lawyer's agent in the matter
      - No, because the client discussed facts, not law
    answer: Yes, because the paralegal was acting as the lawyer's agent in the matter
    explanation: >-
      The privilege covers confidential communications with staff who help the lawyer provide
      legal advice. The lawyer need not be present, and no credential is required.
    authority: Common law, majority rule
  - id: ethics-attorney-client-privilege-friend-present
    kind: mcq
    prompt: >-
      A capable adult client brings a neighbor, who has no role in the case, to sit in on a meeting
      with her lawyer out of curiosity. What is the likely effect?
    options:
      - The conversation is not privileged
      - The privilege holds if the neighbor promises secrecy
      - Only the lawyer's statements remain privileged
      - The neighbor becomes bound by the privilege
    answer: The conversation is not privileged
    explanation: >-
      An unnecessary third person defeats the confidentiality on which the privilege depends.
      A private promise of secrecy does not make the neighbor part of the legal team.
    authority: Common law, majority rule
  - id: ethics-attorney-client-privilege-interpreter
    kind: mcq
    prompt: >-
      A client who speaks little English meets her lawyer with an interpreter whom the firm hired.
      How does the interpreter's presence affect the privilege?
    options:
      - It ends the privilege, since a third person heard the conversation
      - It limits the privilege to what was said in English
      - It ends the privilege unless a judge appointed the interpreter
      - It has no effect, since the interpreter is needed to communicate
    answer: It has no effect, since the interpreter is needed to communicate
    explanation: >-
      People who are reasonably necessary to the communication are within the privilege. The third-person
      rule applies to outsiders who serve no such purpose.
    authority: Common law, majority rule
  - id: ethics-attorney-client-privilege-old-records
    kind: mcq
    prompt: >-
      A client hands his lawyer three years of ordinary business ledgers, which the opponent could
      have obtained from him in discovery. Are the ledgers now privileged?
    options:
      - Yes, because they were delivered in confidence
      - Yes, because the lawyer needs them to give advice
      - No, because existing documents gain no privilege by being handed over
      - No, unless the firm stores them apart from its other files
    answer: No, because existing documents gain no privilege by being handed over
    explanation: >-
      A document that could be obtained from the client can be obtained from the lawyer. Confidential
      delivery protects what the client says about the ledgers, not the ledgers themselves.
    authority: Fisher v. United States, 425 U.S. 391 (1976)
  - id: ethics-attorney-client-privilege-deposition-question
    kind: mcq
    prompt: >-
      A client told her lawyer in confidence that she was texting just before a crash. Which deposition
      question calls for privileged information?
    options:
      - '"What did you tell your lawyer about the crash?"'
      - '"Were you using your phone just before the crash?"'
      - '"On what date did you first meet with your lawyer?"'
      - '"Whom were you texting?"'
    answer: '"What did you tell your lawyer about the crash?"'
    explanation: >-
      The privilege protects the communication, not the facts communicated. The client must say
      whether she was using her phone even though she told her lawyer the same thing.
    authority: Upjohn Co. v. United States, 449 U.S. 383 (1981)
  - id: ethics-attorney-client-privilege-forwarded-advice
    kind: mcq
    prompt: >-
      A client forwards his lawyer's emailed assessment of the case to several golfing friends.
      What is the likely result?
    options:
      - He has ended the firm's duty of confidentiality
      - He has waived the privilege for that email
      - The email stays privileged because he meant no waiver
      - The email stays privileged unless the lawyer agreed to share it
    answer: He has waived the privilege for that email
    explanation: >-
      Voluntarily sharing a privileged communication with outsiders waives the protection. The
      client need not intend that legal result or have the lawyer's agreement.
    authority: Common law, majority rule
  - id: ethics-attorney-client-privilege-future-scheme
    kind: mcq
    prompt: >-
      A client asks a lawyer how to transfer property, secretly intending to use the advice to
      defraud creditors, and then does so. The lawyer suspects nothing. Is the conversation privileged?
    options:
      - No, because advice about property transfers is business advice
      - No, because the client sought the advice to further a fraud
      - Yes, because the lawyer did not know of the plan
      - Yes, because no charge had been filed at the time
    answer: No, because the client sought the advice to further a fraud
    explanation: >-
      The crime-fraud exception turns on the client's purpose. An innocent lawyer does not preserve
      the privilege for a client who misuses the advice.
    authority: Common law, majority rule
  - id: ethics-attorney-client-privilege-employee-interviews
    kind: mcq
    prompt: >-
      In a federal investigation, a company's counsel confidentially interviews warehouse workers
      about their duties so as to advise the company. Under federal law, are the interviews privileged?
    options:
      - No, because the workers did not hire the lawyer
      - No, because the workers are not senior managers
      - Yes, and the privilege belongs to each worker
      - Yes, and the privilege belongs to the company
    answer: Yes, and the privilege belongs to the company
    explanation: >-
      Communications from employees at any level can be privileged when made so that counsel can
      advise the company. The company is the client, so it alone decides whether to waive.
    authority: Upjohn Co. v. United States, 449 U.S. 383 (1981)
  - id: ethics-attorney-client-privilege-business-email
    kind: mcq
    prompt: >-
      A sales director emails colleagues about next year's advertising colors and copies in-house
      counsel, asking no legal question. Is the email privileged?
    options:
      - No, because its purpose was not legal advice
      - Yes, because it circulated only inside the company
      - No, because the privilege excludes in-house lawyers
      - Yes, because a lawyer was among those who received it
    answer: No, because its purpose was not legal advice
    explanation: >-
      Copying a lawyer does not protect an ordinary business message. In-house lawyers are covered,
      but only when the communication seeks or gives legal advice.
    authority: Common law, majority rule
  - id: ethics-attorney-client-privilege-accidental-production
    kind: mcq
    prompt: >-
      Despite a careful review, a firm accidentally produces one privileged letter in federal
      discovery. It demands the letter back on the day it learns of the error. Has the privilege
      been waived?
    options:
      - No, because it took reasonable precautions and acted promptly to fix the error
      - Yes, as to all letters on the same subject
      - No, because an accidental disclosure can never be a waiver
      - Yes, as to that letter but no others
    answer: No, because it took reasonable precautions and acted promptly to fix the error
    explanation: >-
      An inadvertent disclosure is not a waiver if the holder took reasonable steps to prevent
      it and promptly tried to correct it. Carelessness or delay can still produce a waiver.
    authority: Fed. R. Evid. 502(b)
  - id: ethics-attorney-client-privilege-governing-law
    kind: mcq
    prompt: >-
      An employee sues in federal court under a federal discrimination statute and brings no other
      claim. Which law decides whether a communication is privileged?
    options:
      - Federal common law
      - The district court's local rules
      - The law of the state where the court sits
      - The ABA Model Rules
    answer: Federal common law
    explanation: >-
      Federal common law governs privilege on a federal claim. State privilege law applies in
      a civil case only to a claim or defense that state law governs.
    authority: Fed. R. Evid. 501
  - id: ethics-attorney-client-privilege-co-clients
    kind: mcq
    prompt: >-
      Two partners jointly consulted one lawyer about a venture and made no agreement about the
      privilege. Now one sues the other over it. Can either keep their joint meetings with the
      lawyer out of evidence as privileged?
    options:
      - Yes, either partner may block the evidence
      - Yes, but only the partner who paid the lawyer
      - No, the privilege does not apply in a dispute between joint clients
      - No, the meetings were never privileged against anyone
    answer: No, the privilege does not apply in a dispute between joint clients
    explanation: >-
      Joint clients share the privilege against outsiders but cannot use it against each other.
      Each one's presence did not destroy the protection as to the rest of the world.
    authority: Common law, majority rule
  - id: ethics-attorney-client-privilege-crowded-elevator
    kind: mcq
    prompt: >-
      A client loudly describes her case to her lawyer in a crowded courthouse elevator. A stranger
      who heard her is called to testify. Which element of the privilege is missing?
    options:
      - A communication between client and lawyer
      - A purpose of obtaining legal advice or services
      - A lawsuit already on file
      - A reasonable expectation of confidentiality
    answer: A reasonable expectation of confidentiality
    explanation: >-
      A communication is confidential only if made in circumstances reasonably expected to keep
      it private. The right people spoke for the right purpose, and no pending suit is required.
    authority: Common law, majority rule
  - id: ethics-attorney-client-privilege-new-management
    kind: mcq
    prompt: >-
      A corporation is sold, and its new board wants to waive the privilege for advice that company
      counsel gave the former president on company business. The former president objects. Who
      decides under federal law?
    options:
      - The former president
      - The shareholders at the time of the advice
      - The lawyer who gave the advice
      - The new board
    answer: The new board
    explanation: >-
      Control of a corporation's privilege passes with control of the corporation. A former officer
      cannot assert it against the wishes of current management.
    authority: CFTC v. Weintraub, 471 U.S. 343 (1985)
  - id: ethics-attorney-client-privilege-physical-evidence
    kind: mcq
    prompt: >-
      A client leaves the knife used in an assault with his lawyer, saying, "Hide this." Which
      statement is correct in most states?
    options:
      - The lawyer may discard it if no subpoena has issued
      - The knife is privileged, because the client delivered it in private
      - The knife is not privileged, and the lawyer may not conceal it
      - The lawyer may keep it hidden until the trial is over
    answer: The knife is not privileged, and the lawyer may not conceal it
    explanation: >-
      The privilege protects communications, not physical evidence, and a lawyer may not unlawfully
      conceal or destroy evidence. A private handover does not turn an object into a communication.
    authority: ABA Model Rule 3.4(a); Common law, majority rule
  - id: ethics-attorney-client-privilege-burden
    kind: mcq
    prompt: >-
      A party withholds a memo as privileged, and the opponent moves to compel it. Who must establish
      that the privilege applies?
    options:
      - The party seeking the memo
      - The party withholding the memo
      - The lawyer who wrote the memo, as a witness
      - The party with the burden of proof at trial
    answer: The party withholding the memo
    explanation: >-
      Privileges keep relevant evidence from the court, so the one who claims protection must
      prove its elements. Filing the motion does not shift that burden to the opponent.
    authority: Common law, majority rule
