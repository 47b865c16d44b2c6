id: ethics-supervision-and-discipline
areaId: ethics
title: Competence, supervision and discipline
order: 8
isPremium: true
keyRules:
  - A lawyer owes every client competence, diligence and reasonable communication.
  - >-
    Managing and supervising lawyers must make reasonable efforts to keep staff conduct in line
    with a lawyer's duties.
  - >-
    A lawyer answers for staff misconduct that the lawyer orders, ratifies or knowingly fails
    to remedy in time.
  - >-
    Discipline protects the public and needs no proof of harm, while malpractice compensates a
    client and does.
  - >-
    A lawyer must report another lawyer's known violation that raises a substantial question of
    honesty or fitness.
items:
  - id: ethics-supervision-and-discipline-competence
    kind: term
    prompt: Duty of competence
    answer: >-
      The obligation to bring the knowledge, skill, thoroughness and preparation that a matter
      requires.
    explanation: It includes keeping up with the benefits and risks of relevant technology.
    authority: ABA Model Rule 1.1
  - id: ethics-supervision-and-discipline-diligence
    kind: term
    prompt: Duty of diligence
    answer: The obligation to pursue a client's matter promptly and with commitment.
    explanation: Procrastination can breach it even when no deadline is missed.
    authority: ABA Model Rule 1.3
  - id: ethics-supervision-and-discipline-admonition
    kind: term
    prompt: Admonition
    answer: A private declaration that a lawyer acted improperly, used for minor misconduct.
    explanation: It is the mildest form of discipline and is also called a private reprimand.
    authority: State lawyer disciplinary rules
  - id: ethics-supervision-and-discipline-case-within-case
    kind: term
    prompt: Case within a case
    answer: Proof that a client would have won the original matter but for the lawyer's error.
    explanation: It is how a client shows causation after a lawsuit is mishandled.
    authority: Common law, majority rule
  - id: ethics-supervision-and-discipline-disbarment
    kind: term
    prompt: Disbarment
    answer: Revocation of a lawyer's license to practice.
    explanation: >-
      It is the most severe sanction, although many states allow an application for readmission
      after some years.
    authority: ABA Standards for Imposing Lawyer Sanctions
  - id: ethics-supervision-and-discipline-suspension
    kind: term
    prompt: Suspension from practice
    answer: Removal of a lawyer's right to work as a lawyer for a stated period.
    explanation: The lawyer generally must notify clients so that they can find other counsel.
    authority: ABA Standards for Imposing Lawyer Sanctions
  - id: ethics-supervision-and-discipline-reprimand
    kind: term
    prompt: Public reprimand
    answer: >-
      A published declaration that a lawyer acted improperly, with no limit on the right to practice.
    explanation: Some states call it a censure.
    authority: ABA Standards for Imposing Lawyer Sanctions
  - id: ethics-supervision-and-discipline-grievance
    kind: term
    prompt: Disciplinary grievance
    answer: >-
      A complaint about a lawyer's conduct made to the authority that regulates the profession.
    explanation: Anyone may file one, not only a client.
    authority: ABA Model Rules for Lawyer Disciplinary Enforcement
  - id: ethics-supervision-and-discipline-protection-fund
    kind: term
    prompt: Client protection fund
    answer: >-
      A pool of money, financed by lawyers, that reimburses people whose lawyers stole from them.
    explanation: It covers dishonest conduct, not losses from carelessness.
    authority: ABA Model Rules for Lawyers' Funds for Client Protection
  - id: ethics-supervision-and-discipline-reciprocal
    kind: term
    prompt: Reciprocal discipline
    answer: >-
      A sanction that one jurisdiction imposes because another has already sanctioned the same
      lawyer.
    explanation: It keeps a lawyer from escaping the consequences by relying on a second license.
    authority: State lawyer discipline rules; ABA Model Rule 8.5(a)
  - id: ethics-supervision-and-discipline-no-harm
    kind: tf
    prompt: >-
      A lawyer can be disciplined for neglecting a matter even though the client lost nothing.
    answer: true
    explanation: >-
      Discipline protects the public and does not depend on damages. Actual loss is an element
      of a malpractice claim.
    authority: ABA Model Rule 1.3
  - id: ethics-supervision-and-discipline-violation-as-claim
    kind: tf
    prompt: >-
      Violating an ABA Model Rule automatically makes a lawyer liable to the client for malpractice.
    answer: false
    explanation: >-
      The rules are a basis for discipline and do not themselves create a civil claim. A violation
      may be evidence of a breach, but the client must still prove causation and loss.
    authority: ABA Model Rules, Scope
  - id: ethics-supervision-and-discipline-private-conduct
    kind: tf
    prompt: >-
      A lawyer can be disciplined for dishonest conduct that has nothing to do with practicing
      law.
    answer: true
    explanation: >-
      Fraud and deceit reflect on fitness wherever they occur. Lying on a personal loan application
      is an example.
    authority: ABA Model Rule 8.4(b)-(c)
  - id: ethics-supervision-and-discipline-experienced-staff
    kind: tf
    prompt: >-
      A lawyer's duty to supervise a paralegal ends once the paralegal is certified and experienced.
    answer: false
    explanation: >-
      Experience affects how much oversight is reasonable, but the duty remains. The lawyer is
      still responsible for the work product.
    authority: ABA Model Rule 5.3(b)
  - id: ethics-supervision-and-discipline-bad-result
    kind: tf
    prompt: >-
      A lawyer who makes a reasonable, informed tactical choice is liable for malpractice if it
      turns out badly.
    answer: false
    explanation: >-
      A lawyer must use the care and skill of a reasonable lawyer but does not guarantee results.
      An informed judgment is not negligent merely because it failed.
    authority: Common law, majority rule
  - id: ethics-supervision-and-discipline-no-policies
    kind: mcq
    prompt: >-
      A firm's partners give staff no training or procedures on confidentiality. No information
      has leaked so far. Have the partners violated the ABA Model Rules?
    options:
      - Yes, because they must have measures that reasonably assure proper staff conduct
      - Yes, because every employee must pass an ethics exam
      - No, because staff must learn the rules on their own
      - No, because no client has been harmed
    answer: Yes, because they must have measures that reasonably assure proper staff conduct
    explanation: >-
      Lawyers who manage a firm have their own duty to put reasonable measures in place. That
      duty can be breached before any employee does anything wrong.
    authority: ABA Model Rule 5.3(a)
  - id: ethics-supervision-and-discipline-after-the-fact
    kind: mcq
    prompt: >-
      A supervising lawyer learns that a paralegal sent a false statement to a lender. There is
      time to correct it, but the lawyer does nothing. Is the lawyer subject to discipline for
      the statement?
    options:
      - No, because the paralegal alone signed the statement
      - No, because the lawyer did not order the statement
      - Yes, because lawyers are strictly liable to discipline for all staff acts
      - Yes, for failing to take remedial action while it was possible
    answer: Yes, for failing to take remedial action while it was possible
    explanation: >-
      A supervisor who knows of misconduct while its consequences can be avoided must act. Responsibility
      here rests on knowledge and inaction, not on strict liability.
    authority: ABA Model Rule 5.3(c)(2)
  - id: ethics-supervision-and-discipline-backdating
    kind: mcq
    prompt: >-
      A lawyer tells a paralegal to put last Friday's date on a certificate of service for papers
      being mailed today. What should the paralegal do?
    options:
      - Refuse only if the delay will hurt the other side
      - Comply, because the lawyer bears the responsibility
      - Comply, and keep a private note of the instruction
      - Refuse to prepare the false certificate
    answer: Refuse to prepare the false certificate
    explanation: >-
      A paralegal may not knowingly take part in a false statement, whoever orders it. The lawyer's
      responsibility is added to the paralegal's and does not replace it.
    authority: NALA Code of Ethics, Canon 3; ABA Model Rule 8.4(c)
  - id: ethics-supervision-and-discipline-missed-filing
    kind: mcq
    prompt: >-
      A paralegal employed by a firm carelessly fails to file a complaint, and the client's valid
      claim becomes time-barred. Who may be liable to the client?
    options:
      - The paralegal alone, because the task had been delegated
      - No one, because the error was not a lawyer's
      - The firm, but only if a lawyer knew of the error in time
      - The firm, which answers for its employee's negligence
    answer: The firm, which answers for its employee's negligence
    explanation: >-
      A firm is civilly liable for negligence by staff acting within their jobs. The lawyer's
      knowledge matters to discipline for another's conduct but is not needed for this liability.
    authority: Common law, majority rule
  - id: ethics-supervision-and-discipline-hopeless-claim
    kind: mcq
    prompt: >-
      A lawyer negligently misses the deadline to sue, but the evidence shows that the client
      would certainly have lost and had no prospect of a settlement. Which element of malpractice
      is missing?
    options:
      - A breach of the standard of care
      - An attorney-client relationship
      - A duty owed to the client
      - Loss caused by the error
    answer: Loss caused by the error
    explanation: >-
      The client must show that the error caused actual loss. Missing the deadline was a breach,
      but a worthless claim leaves nothing to recover.
    authority: Common law, majority rule
  - id: ethics-supervision-and-discipline-new-field
    kind: mcq
    prompt: >-
      A lawyer is offered a case in an area of law that she has never practiced. Under the ABA
      Model Rules, may she accept it?
    options:
      - No, unless she is certified as a specialist in that area
      - No, because competence requires prior experience
      - Yes, if she can become competent by study or by working with an experienced lawyer
      - Yes, if the client agrees to excuse any lack of skill
    answer: Yes, if she can become competent by study or by working with an experienced lawyer
    explanation: >-
      Competence can be reached through reasonable preparation or association with another lawyer.
      A client's willingness to accept poor work does not remove the duty.
    authority: ABA Model Rule 1.1, cmt. 2
  - id: ethics-supervision-and-discipline-unreturned-calls
    kind: mcq
    prompt: >-
      A client has left six messages in two months asking about her case. The work is on schedule,
      but no one has replied. Which duty is the firm breaching?
    options:
      - Loyalty
      - Candor to the tribunal
      - Confidentiality
      - Communication
    answer: Communication
    explanation: >-
      A lawyer must keep a client reasonably informed and respond promptly to reasonable requests.
      Doing the work well does not satisfy that separate duty.
    authority: ABA Model Rule 1.4(a)
  - id: ethics-supervision-and-discipline-outside-vendor
    kind: mcq
    prompt: >-
      A firm sends client documents to an outside company for scanning and review. Under the ABA
      Model Rules, what is the lawyer's responsibility?
    options:
      - To obtain a court order before sending anything
      - None, because the vendor is an independent contractor
      - To make reasonable efforts to see that the vendor's conduct fits the lawyer's duties
      - To have a lawyer present whenever the vendor works
    answer: To make reasonable efforts to see that the vendor's conduct fits the lawyer's duties
    explanation: >-
      The duty covers nonlawyers whom a lawyer retains as well as those the lawyer employs. It
      calls for reasonable vetting, instructions and monitoring, not constant presence.
    authority: ABA Model Rule 5.3
  - id: ethics-supervision-and-discipline-invented-citations
    kind: mcq
    prompt: >-
      While a motion is pending, a lawyer learns that the two cases on which its main argument
      rests were invented by a generative AI tool. The lawyer believed them real when filing.
      What do the ABA Model Rules require?
    options:
      - Nothing, because the lawyer did not know at the time of filing
      - Correcting the misstatement with the court
      - Correcting it only if the judge or the opponent notices
      - Telling the client but not the court
    answer: Correcting the misstatement with the court
    explanation: >-
      A lawyer must correct a false statement of material law that the lawyer has made to a tribunal.
      An honest belief at filing does not excuse silence once the truth is known.
    authority: ABA Model Rule 3.3(a)(1); ABA Formal Op. 512
  - id: ethics-supervision-and-discipline-reporting-peer
    kind: mcq
    prompt: >-
      A lawyer knows, from no confidential source, that another lawyer has been stealing from
      clients. What do the ABA Model Rules require?
    options:
      - Nothing, unless both work in the same firm
      - A report only if one of the victims asks for it
      - A report to the disciplinary authority
      - A private warning to the other lawyer
    answer: A report to the disciplinary authority
    explanation: >-
      A known violation that raises a substantial question about a lawyer's honesty must be reported.
      A private warning does not satisfy the duty.
    authority: ABA Model Rule 8.3(a)
  - id: ethics-supervision-and-discipline-reporting-limit
    kind: mcq
    prompt: >-
      A lawyer learns from a client, in confidence, that the client's previous lawyer committed
      serious misconduct. The client forbids any report. Under the ABA Model Rules, must the lawyer
      report it?
    options:
      - Yes, because the misconduct is serious
      - Yes, but without naming the client
      - No, because reporting misconduct is voluntary
      - No, because the duty to report yields to client confidentiality
    answer: No, because the duty to report yields to client confidentiality
    explanation: >-
      The reporting rule does not require disclosure of information protected by Rule 1.6. Reporting
      is otherwise mandatory, so the lawyer should encourage the client to consent.
    authority: ABA Model Rule 8.3(c)
  - id: ethics-supervision-and-discipline-junior-lawyer
    kind: mcq
    prompt: >-
      A junior lawyer follows a partner's reasonable decision on a close conflict-of-interest
      question. The decision is later held to be wrong. Has the junior lawyer violated the ABA
      Model Rules?
    options:
      - Yes, unless the partner gave the decision in writing
      - Yes, because each lawyer must decide such questions alone
      - No, because following a supervisor's orders is a complete defense to any charge
      - No, because the question was arguable and the decision reasonable
    answer: No, because the question was arguable and the decision reasonable
    explanation: >-
      A subordinate may rely on a supervisor's reasonable resolution of an arguable question.
      Orders are no defense to a clear violation.
    authority: ABA Model Rule 5.2
  - id: ethics-supervision-and-discipline-who-regulates
    kind: mcq
    prompt: In most states, which body has the final authority to discipline lawyers?
    options:
      - The state's highest court
      - The state attorney general
      - The county bar association
      - The American Bar Association
    answer: The state's highest court
    explanation: >-
      The highest court regulates the profession, usually acting through a disciplinary agency
      or state bar. The ABA writes models but cannot sanction anyone's license.
    authority: ABA Model Rules, Preamble
  - id: ethics-supervision-and-discipline-own-mistake
    kind: mcq
    prompt: >-
      A firm discovers that it made a serious error that may harm a current client's case. What
      must the lawyer do?
    options:
      - Tell the client only if the error cannot be fixed cheaply
      - Tell the client once the case has ended
      - Tell the client promptly
      - Tell only the firm's malpractice insurer
    answer: Tell the client promptly
    explanation: >-
      A current client must be told of a material error in order to make informed decisions. Notifying
      the insurer protects the firm but does nothing to meet that duty.
    authority: ABA Model Rule 1.4; ABA Formal Op. 481
  - id: ethics-supervision-and-discipline-through-another
    kind: mcq
    prompt: >-
      A lawyer who may not ethically make a certain call asks a paralegal to make it instead,
      reasoning that the rules bind only lawyers. Is the lawyer right?
    options:
      - Yes, if the lawyer does not listen to the call
      - No, a lawyer may not violate the rules through someone else's acts
      - No, the state bar may disbar the paralegal
      - Yes, if the paralegal discloses her title
    answer: No, a lawyer may not violate the rules through someone else's acts
    explanation: >-
      Using another person to do a forbidden act is itself misconduct. The discipline falls on
      the lawyer, because a paralegal has no law license to lose.
    authority: ABA Model Rule 8.4(a)
  - id: ethics-supervision-and-discipline-overload
    kind: mcq
    prompt: >-
      A lawyer has taken so many cases that files sit untouched for months. The lawyer blames
      the workload. How do the ABA Model Rules treat that explanation?
    options:
      - It is an excuse if the lawyer is working full time
      - It is an excuse if the clients were charged reduced fees
      - It shifts responsibility to the staff assigned to the files
      - It is no excuse, because a lawyer must control the workload
    answer: It is no excuse, because a lawyer must control the workload
    explanation: >-
      A lawyer must limit the work accepted so that each matter can be handled properly. Clients
      who pay less are owed the same diligence.
    authority: ABA Model Rule 1.3, cmt. 2
