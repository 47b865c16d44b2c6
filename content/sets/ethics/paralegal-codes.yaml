id: ethics-paralegal-codes
areaId: ethics
title: Paralegal codes and credentials
order: 7
isPremium: true
keyRules:
  - >-
    Lawyers are bound by their state's conduct rules, and ABA models have no force until a jurisdiction
    adopts them.
  - NALA's Code of Ethics and NFPA's Model Code are association standards, not law.
  - >-
    The ABA's Model Guidelines tell lawyers how to delegate to, identify, bill for and support
    paralegals.
  - >-
    Certification is voluntary recognition of a person, while licensure is government permission
    to work.
  - >-
    Both paralegal codes call for competence, honesty, confidentiality, disclosure of status and
    avoidance of unauthorized practice.
items:
  - id: ethics-paralegal-codes-paralegal
    kind: term
    prompt: Paralegal
    answer: >-
      A person qualified by education, training or experience who does delegated substantive legal
      work for which a lawyer is responsible.
    explanation: The ABA dropped the synonym "legal assistant" from its definition in 2020.
    authority: ABA definition of a paralegal (2020)
  - id: ethics-paralegal-codes-nala
    kind: term
    prompt: NALA
    answer: The national association that awards the Certified Paralegal credential.
    explanation: Its ethics code is a short list of canons, first adopted in 1975.
    authority: NALA Code of Ethics
  - id: ethics-paralegal-codes-nfpa
    kind: term
    prompt: NFPA
    answer: >-
      The national federation of local paralegal groups that offers the PACE and PCCE exams.
    explanation: Its model code, adopted in 1993, pairs each rule with more detailed guidance.
    authority: NFPA Model Code
  - id: ethics-paralegal-codes-certification
    kind: term
    prompt: Certification
    answer: >-
      Voluntary recognition that an individual has met a professional body's standards, usually
      by passing its exam.
    explanation: >-
      It differs from a certificate, which shows only that a course of study was completed.
    authority: Standard professional usage
  - id: ethics-paralegal-codes-licensure
    kind: term
    prompt: Licensure
    answer: Government permission that a person must have before working in an occupation.
    explanation: >-
      Lawyers need it in every state, while paralegals working under a lawyer generally do not.
    authority: Standard professional usage
  - id: ethics-paralegal-codes-cle
    kind: term
    prompt: Continuing legal education
    answer: Courses taken after entering the profession to keep knowledge and skills current.
    explanation: The national paralegal credentials require it for renewal.
    authority: NALA Code of Ethics, Canon 6
  - id: ethics-paralegal-codes-pro-bono
    kind: term
    prompt: Pro bono service
    answer: >-
      Legal work done for the public good without charge, chiefly for people of limited means.
    explanation: The usual limits on a paralegal's role apply to it in full.
    authority: ABA Model Rule 6.1
  - id: ethics-paralegal-codes-model-rules
    kind: term
    prompt: ABA Model Rules
    answer: >-
      The template of conduct standards for lawyers on which the states base their own binding
      versions.
    explanation: They replaced the ABA's earlier Model Code in 1983.
    authority: ABA Model Rules, Preamble and Scope
  - id: ethics-paralegal-codes-ethics-opinion
    kind: term
    prompt: Ethics opinion
    answer: >-
      A bar committee's written interpretation of how the conduct rules apply to a stated situation.
    explanation: It is usually advisory, although courts often find it persuasive.
    authority: Standard professional usage
  - id: ethics-paralegal-codes-impropriety
    kind: term
    prompt: Appearance of impropriety
    answer: A reasonable impression of wrongdoing, whether or not any has occurred.
    explanation: The paralegal codes warn against conduct that creates it.
    authority: NALA Code of Ethics, Canon 3
  - id: ethics-paralegal-codes-certificate
    kind: tf
    prompt: >-
      A graduate who earns a paralegal certificate from a college may call herself a Certified
      Paralegal.
    answer: false
    explanation: >-
      A certificate shows completion of a program, not certification. NALA's Certified Paralegal
      credential belongs only to those who pass its exam and keep the credential current.
    authority: NALA certification requirements
  - id: ethics-paralegal-codes-aba-role
    kind: tf
    prompt: >-
      The ABA approves paralegal education programs but does not certify individual paralegals.
    answer: true
    explanation: >-
      ABA approval is a voluntary review of a school's program. A graduate of such a program should
      not claim to be "ABA certified."
    authority: ABA Guidelines for the Approval of Paralegal Education Programs
  - id: ethics-paralegal-codes-lawyer-rules
    kind: tf
    prompt: >-
      NALA's code expects paralegals to be guided by the conduct rules written for lawyers.
    answer: true
    explanation: >-
      The code directs paralegals to the bar's rules of professional conduct. A paralegal may
      not do for a lawyer what the lawyer could not ethically do.
    authority: NALA Code of Ethics, Canons 1 and 10
  - id: ethics-paralegal-codes-national-license
    kind: tf
    prompt: >-
      Federal law requires a paralegal to pass a national exam before working for a lawyer.
    answer: false
    explanation: >-
      No national license or exam requirement exists. The national credentials are voluntary,
      and any regulation comes from the states.
    authority: Standard professional usage
  - id: ethics-paralegal-codes-support-education
    kind: tf
    prompt: >-
      The ABA's Model Guidelines say that a lawyer should facilitate a paralegal's continuing
      education and pro bono work.
    answer: true
    explanation: >-
      The Guidelines treat both as part of employing a paralegal responsibly. They improve the
      paralegal's competence and widen access to legal services.
    authority: ABA Model Guidelines for the Utilization of Paralegal Services
  - id: ethics-paralegal-codes-state-differs
    kind: mcq
    prompt: >-
      A state's adopted conduct rule is stricter than the matching ABA Model Rule. Which governs
      a firm's work in that state's courts?
    options:
      - The Model Rule, as the national standard
      - Whichever the engagement letter selects
      - The state's rule
      - Whichever was amended more recently
    answer: The state's rule
    explanation: >-
      The Model Rules bind no one until a jurisdiction adopts them, and states often change them.
      The ABA is a voluntary association with no power to override a state.
    authority: ABA Model Rules, Preamble and Scope
  - id: ethics-paralegal-codes-association-sanction
    kind: mcq
    prompt: >-
      A NALA member seriously violates NALA's Code of Ethics. Which consequence can the association
      itself impose?
    options:
      - Suspension of the supervising lawyer's license
      - Loss of membership or of its credential
      - A fine collected by the state court
      - A ban on paralegal work in every state
    answer: Loss of membership or of its credential
    explanation: >-
      A private association controls only its own membership and credentials. It cannot bar anyone
      from employment or discipline a lawyer.
    authority: NALA Code of Ethics
  - id: ethics-paralegal-codes-guidelines-audience
    kind: mcq
    prompt: >-
      To whom are the ABA's Model Guidelines for the Utilization of Paralegal Services addressed?
    options:
      - Educators
      - Lawyers
      - Paralegals
      - Court administrators
    answer: Lawyers
    explanation: >-
      The Guidelines state what a lawyer should do in delegating to and supervising paralegals.
      The codes addressed to paralegals themselves come from NALA and NFPA.
    authority: ABA Model Guidelines for the Utilization of Paralegal Services
  - id: ethics-paralegal-codes-letterhead
    kind: mcq
    prompt: >-
      A firm wants to list its paralegals on its letterhead and give them business cards. What
      do the ABA's Model Guidelines say?
    options:
      - Cards are allowed, but letterhead is reserved for lawyers
      - Both are allowed if each paralegal is identified by title
      - Neither is allowed, because the public may be misled
      - Both are allowed only for paralegals who hold a credential
    answer: Both are allowed if each paralegal is identified by title
    explanation: >-
      The Guidelines allow a paralegal to be named on letterhead and cards with a title that shows
      nonlawyer status. A few states restrict letterhead, but the Guidelines do not.
    authority: ABA Model Guidelines for the Utilization of Paralegal Services
  - id: ethics-paralegal-codes-cp-renewal
    kind: mcq
    prompt: >-
      What continuing education does NALA require to renew the Certified Paralegal credential?
    options:
      - 8 hours every two years, including 1 in ethics
      - 25 hours every three years, including 4 in ethics
      - 12 hours every two years, including 1 in ethics
      - 50 hours every five years, including 5 in ethics
    answer: 50 hours every five years, including 5 in ethics
    explanation: >-
      The credential lasts five years and is renewed with 50 hours, at least 5 of them in legal
      ethics. The two-year cycles belong to NFPA's credentials.
    authority: NALA recertification requirements
  - id: ethics-paralegal-codes-pace-credential
    kind: mcq
    prompt: >-
      A paralegal passes NFPA's Paralegal Advanced Competency Exam. Which designation may she
      use?
    options:
      - CP
      - RP
      - CRP
      - ACP
    answer: RP
    explanation: >-
      Passing PACE earns the Registered Paralegal designation, RP. CRP follows NFPA's core competency
      exam, and CP and ACP are NALA's credentials.
    authority: NFPA certification requirements
  - id: ethics-paralegal-codes-lapsed-credential
    kind: mcq
    prompt: >-
      A paralegal let her certification lapse two years ago but still lists it in her email signature.
      What is the ethical problem?
    options:
      - It is an improper solicitation of new clients
      - There is none, since she once passed the exam
      - It misrepresents her present qualifications
      - It amounts to giving legal advice
    answer: It misrepresents her present qualifications
    explanation: >-
      A paralegal must describe her credentials truthfully, and a lapsed one is no longer hers
      to claim. Having passed the exam does not give a lifetime right to the designation.
    authority: NFPA Model Code; NALA Code of Ethics, Canon 6
  - id: ethics-paralegal-codes-volunteer-clinic
    kind: mcq
    prompt: >-
      A paralegal volunteers at a free tenant clinic in a state with no special program for nonlawyer
      advocates. Which role is proper?
    options:
      - Advising tenants whether to withhold rent
      - Arguing eviction cases for tenants who cannot pay
      - Interviewing tenants and drafting papers for a clinic lawyer to review
      - Choosing each tenant's defenses when no lawyer is available
    answer: Interviewing tenants and drafting papers for a clinic lawyer to review
    explanation: >-
      Volunteer work requires the same lawyer supervision as paid work. A tenant's poverty does
      not authorize a nonlawyer to give advice or appear in court.
    authority: NFPA Model Code
  - id: ethics-paralegal-codes-lawyer-hours
    kind: mcq
    prompt: How much pro bono service do the ABA Model Rules ask of a lawyer each year?
    options:
      - 24 hours, as a goal
      - 50 hours, as a goal
      - 24 hours, enforced by discipline
      - 50 hours, enforced by discipline
    answer: 50 hours, as a goal
    explanation: >-
      A lawyer should aspire to at least 50 hours a year. The rule is voluntary and is not enforced
      through discipline.
    authority: ABA Model Rule 6.1
  - id: ethics-paralegal-codes-padded-time
    kind: mcq
    prompt: >-
      A paralegal is short of her monthly billing target and considers adding a few tenths of
      an hour to each entry. How does NFPA's Model Code treat this?
    options:
      - As acceptable if the client's total is reasonable
      - As solely the billing lawyer's responsibility
      - As a matter left to the firm's policy
      - As fraudulent billing
    answer: As fraudulent billing
    explanation: >-
      The code requires a paralegal's own time records to be accurate and honest. A reasonable
      total does not excuse charging for time that was not worked.
    authority: NFPA Model Code
  - id: ethics-paralegal-codes-coworker-theft
    kind: mcq
    prompt: >-
      A paralegal finds clear proof that a coworker is taking money from client accounts. What
      does NFPA's Model Code expect of her?
    options:
      - Keeping silent unless someone asks her directly
      - Reporting it to the proper authority, such as the responsible lawyer
      - Resigning without stating her reason
      - Giving the coworker time to replace the money
    answer: Reporting it to the proper authority, such as the responsible lawyer
    explanation: >-
      The code requires a paralegal to report dishonest handling of client funds. Silence or delay
      allows further loss and may itself be misconduct.
    authority: NFPA Model Code
  - id: ethics-paralegal-codes-unfamiliar-work
    kind: mcq
    prompt: >-
      A litigation paralegal is handed an estate tax return to prepare and has never seen one.
      What does the duty of competence call for?
    options:
      - Refusing any work outside litigation from now on
      - Doing her best without mentioning her inexperience
      - Telling the lawyer and getting guidance or training
      - Copying another client's return and changing the figures
    answer: Telling the lawyer and getting guidance or training
    explanation: >-
      A paralegal may take on new work but must gain the needed skill and be candid about her
      limits. Hiding inexperience keeps the lawyer from supervising properly.
    authority: NALA Code of Ethics, Canon 6; NFPA Model Code
  - id: ethics-paralegal-codes-client-tip
    kind: mcq
    prompt: >-
      While working on a file, a paralegal learns that a client plans to buy land near a highway.
      She quietly buys a neighboring lot first, raising the client's cost. Which duty has she
      breached?
    options:
      - The duty not to share legal fees
      - The duty not to use client information for personal gain
      - The duty to disclose her nonlawyer status
      - No duty, because she revealed the plan to no one outside the firm
    answer: The duty not to use client information for personal gain
    explanation: >-
      Client information may be neither revealed nor used to the client's disadvantage. Keeping
      the plan secret does not excuse exploiting it.
    authority: NFPA Model Code; ABA Model Rule 1.8(b)
  - id: ethics-paralegal-codes-notarization
    kind: mcq
    prompt: >-
      A lawyer asks a paralegal who is a notary to notarize a client's signature. The client signed
      at home and has not appeared, in person or remotely. What should the paralegal do?
    options:
      - Decline unless the lawyer vouches for the client
      - Notarize it if she recognizes the signature
      - Notarize it and record the absence in her journal
      - Decline until the client appears before her
    answer: Decline until the client appears before her
    explanation: >-
      A notary certifies that the signer personally appeared, so the certificate would be false.
      Neither a familiar signature nor an employer's instruction replaces the appearance.
    authority: NFPA Model Code; state notary statutes
  - id: ethics-paralegal-codes-definition
    kind: mcq
    prompt: Under the ABA's definition, which worker is a paralegal?
    options:
      - A nonlawyer who sells will drafting directly to the public
      - A corporate employee who drafts contracts for which in-house counsel is responsible
      - A program graduate who works in sales for a legal publisher
      - A receptionist who routes calls and opens mail for a law firm
    answer: A corporate employee who drafts contracts for which in-house counsel is responsible
    explanation: >-
      The definition turns on doing delegated substantive legal work for which a lawyer is responsible,
      and the employer need not be a law firm. Education alone does not meet it.
    authority: ABA definition of a paralegal (2020)
  - id: ethics-paralegal-codes-nfpa-structure
    kind: mcq
    prompt: >-
      In NFPA's Model Code, what does the abbreviation "EC" before a numbered provision stand
      for?
    options:
      - Enforcement Clause
      - Ethical Consideration
      - Educational Criterion
      - Employer Commitment
    answer: Ethical Consideration
    explanation: >-
      Each broad rule in the code is followed by Ethical Considerations that explain it in detail.
      Enforcement is covered by a separate set of guidelines.
    authority: NFPA Model Code
