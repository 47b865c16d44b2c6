id: ethics-advocacy
areaId: ethics
title: Candor and dealings with others
order: 9
isPremium: true
keyRules:
  - >-
    A lawyer may not knowingly mislead a court and must correct material false evidence even if
    that reveals a confidence.
  - >-
    No one on the legal team may discuss a matter with a represented person without the consent
    of that person's lawyer or legal authorization.
  - >-
    With an unrepresented opponent, be clear about whom the firm represents and give no advice
    except to get a lawyer.
  - >-
    Private contact with a judge on the merits, or with a juror during the case, is forbidden.
  - >-
    Evidence may not be falsified or unlawfully concealed, and a fact witness may not be paid
    for what the testimony says.
items:
  - id: ethics-advocacy-candor
    kind: term
    prompt: Candor toward the tribunal
    answer: >-
      The duty to be truthful with a court and not let it be misled about the facts or the law.
    explanation: It overrides confidentiality when the two conflict.
    authority: ABA Model Rule 3.3
  - id: ethics-advocacy-ex-parte
    kind: term
    prompt: Ex parte communication
    answer: Contact with a judge about a pending case without notice to the other side.
    explanation: It is barred unless the law or a court order allows it.
    authority: ABA Model Rule 3.5(b)
  - id: ethics-advocacy-no-contact
    kind: term
    prompt: No-contact rule
    answer: >-
      The ban on discussing a matter with a person known to have a lawyer in it, without that
      lawyer's consent.
    explanation: It protects people from being talked into admissions or bad deals.
    authority: ABA Model Rule 4.2
  - id: ethics-advocacy-frivolous
    kind: term
    prompt: Frivolous claim
    answer: >-
      A position with no basis in fact or law and no good-faith argument for changing the law.
    explanation: A position is not in this category merely because it will probably lose.
    authority: ABA Model Rule 3.1
  - id: ethics-advocacy-subornation
    kind: term
    prompt: Subornation of perjury
    answer: The crime of getting another person to lie under oath.
    explanation: Preparing a witness is proper, but supplying a false story is not.
    authority: 18 U.S.C. § 1622
  - id: ethics-advocacy-pretexting
    kind: term
    prompt: Pretexting
    answer: Using a false identity or cover story to obtain information.
    explanation: A lawyer who directs staff to do it risks discipline for deceit.
    authority: ABA Model Rules 4.1 and 8.4(c)
  - id: ethics-advocacy-remedial-measures
    kind: term
    prompt: Reasonable remedial measures
    answer: >-
      The steps a lawyer must take on learning that the lawyer's client or witness gave material
      false evidence.
    explanation: They begin with urging a correction and can end with telling the court.
    authority: ABA Model Rule 3.3(a)(3)
  - id: ethics-advocacy-advocate-witness
    kind: term
    prompt: Advocate-witness rule
    answer: >-
      The bar on serving as trial counsel in a case in which one's own testimony is likely to
      be necessary.
    explanation: Combining the roles can leave a jury unsure whether it is hearing proof or argument.
    authority: ABA Model Rule 3.7
  - id: ethics-advocacy-trial-publicity
    kind: term
    prompt: Trial publicity rule
    answer: >-
      The limit on a lawyer's out-of-court statements that are substantially likely to prejudice
      a proceeding.
    explanation: It balances free speech against the right to a fair trial.
    authority: ABA Model Rule 3.6
  - id: ethics-advocacy-tribunal
    kind: term
    prompt: Tribunal
    answer: A court, binding arbitrator or agency acting to decide a dispute.
    explanation: The duty of candor applies before all of these, not only before judges.
    authority: ABA Model Rule 1.0(m)
  - id: ethics-advocacy-parties-talk
    kind: tf
    prompt: >-
      The no-contact rule forbids two represented parties from talking directly with each other.
    answer: false
    explanation: >-
      The rule restricts lawyers and those acting for them. The parties themselves remain free
      to communicate.
    authority: ABA Model Rule 4.2, cmt. 4
  - id: ethics-advocacy-volunteer-facts
    kind: tf
    prompt: >-
      In an ordinary negotiation, a lawyer generally has no duty to volunteer facts that would
      help the other side.
    answer: true
    explanation: >-
      A lawyer must not lie but usually need not educate an opponent. Disclosure may be required
      when silence would assist a client's crime or fraud.
    authority: ABA Model Rule 4.1
  - id: ethics-advocacy-prosecutor
    kind: tf
    prompt: >-
      A prosecutor must timely disclose to the defense known information that tends to show that
      the accused is not guilty.
    answer: true
    explanation: >-
      A prosecutor's job is to seek justice, not merely a conviction. The ethical duty applies
      without a defense request.
    authority: ABA Model Rule 3.8(d)
  - id: ethics-advocacy-guilty-client
    kind: tf
    prompt: >-
      A defense lawyer who knows that the client committed the crime may not require the prosecution
      to prove its case.
    answer: false
    explanation: >-
      The defense may insist that every element be proved. What the lawyer may not do is offer
      evidence known to be false.
    authority: ABA Model Rule 3.1
  - id: ethics-advocacy-former-employee
    kind: tf
    prompt: >-
      Under the ABA Model Rules, a lawyer may interview a corporate opponent's unrepresented former
      employee without the consent of the corporation's counsel.
    answer: true
    explanation: >-
      The no-contact rule does not reach former employees. The interviewer must still avoid seeking
      the corporation's privileged information.
    authority: ABA Model Rule 4.2 and its comment
  - id: ethics-advocacy-opponent-calls
    kind: mcq
    prompt: >-
      The opposing party, who has a lawyer, phones a paralegal and says, "I want to work this
      out without my attorney." What should the paralegal do?
    options:
      - Discuss the facts but not any settlement figure
      - End the call politely and tell the supervising lawyer
      - Continue once the caller waives counsel in writing
      - Listen and take notes, since the caller made the contact
    answer: End the call politely and tell the supervising lawyer
    explanation: >-
      The rule applies even when the represented person starts the conversation. Consent must
      come from that person's lawyer, so the caller's own waiver is ineffective.
    authority: ABA Model Rule 4.2, cmt. 3
  - id: ethics-advocacy-unrepresented-spouse
    kind: mcq
    prompt: >-
      The unrepresented husband of the firm's divorce client asks what he should do about a proposed
      agreement. What advice may the client's lawyer give him?
    options:
      - To skip counsel, since the case is uncontested
      - To sign, if the terms are fair
      - To ask for changes to the support terms
      - To get his own lawyer
    answer: To get his own lawyer
    explanation: >-
      When an unrepresented person's interests conflict with the client's, the only advice allowed
      is to obtain counsel. Calling the terms fair invites him to rely on an adversary.
    authority: ABA Model Rule 4.3
  - id: ethics-advocacy-adverse-case
    kind: mcq
    prompt: >-
      A paralegal finds a controlling decision directly against the client's position. Opposing
      counsel has not cited it. Once told, what must the lawyer do in the brief?
    options:
      - Withdraw the argument and concede the point
      - Disclose it only if the judge asks about contrary law
      - Omit it, because finding it is the opponent's job
      - Disclose the decision, though the lawyer may argue that it should not govern
    answer: Disclose the decision, though the lawyer may argue that it should not govern
    explanation: >-
      A lawyer must reveal known, directly adverse authority from the controlling jurisdiction
      that the opponent has not disclosed. The lawyer remains free to distinguish it or urge a
      change.
    authority: ABA Model Rule 3.3(a)(2)
  - id: ethics-advocacy-false-testimony
    kind: mcq
    prompt: >-
      During a civil trial, a lawyer comes to know that the client lied on the stand about a material
      fact. The client refuses to correct it, and withdrawal would not undo the harm. What do
      the ABA Model Rules require?
    options:
      - Disclosure to the court as needed to remedy the falsehood
      - Silence, with no use of the testimony in closing argument
      - Silence, because the information is confidential
      - Disclosure to the court after the time for appeal has run
    answer: Disclosure to the court as needed to remedy the falsehood
    explanation: >-
      When lesser steps fail, the lawyer must tell the tribunal enough to correct the false evidence.
      This duty applies even to information that Rule 1.6 would otherwise protect.
    authority: ABA Model Rule 3.3(a)(3), (c)
  - id: ethics-advocacy-judge-at-event
    kind: mcq
    prompt: >-
      At a charity dinner, a paralegal is seated next to the judge who is deciding a motion in
      one of the firm's cases. Which topic must the paralegal avoid?
    options:
      - Why the client deserves to win the motion
      - The history of the courthouse
      - The judge's recent speech on civics education in public schools
      - The paralegal's plans to attend law school
    answer: Why the client deserves to win the motion
    explanation: >-
      Discussing the merits without the other side is an improper ex parte communication. Social
      conversation unrelated to the case is not barred.
    authority: ABA Model Rules 3.5(b) and 5.3
  - id: ethics-advocacy-juror-research
    kind: mcq
    prompt: >-
      During jury selection, a paralegal is asked to research prospective jurors online. No court
      order addresses this. Under ABA guidance, which step is improper?
    options:
      - Searching news archives for a juror's name
      - Reading a juror's public posts
      - Sending a request to follow a juror's private account
      - Viewing a juror's biography on an employer's public website
    answer: Sending a request to follow a juror's private account
    explanation: >-
      An access request is a communication with the juror and is forbidden. Passively viewing
      what is public involves no communication.
    authority: ABA Formal Op. 466; ABA Model Rule 3.5(b)
  - id: ethics-advocacy-witness-payment
    kind: mcq
    prompt: In most states, which payment to a witness is proper?
    options:
      - Paying an expert a percentage of the recovery
      - Paying an eyewitness a bonus if the client wins
      - Reimbursing an eyewitness for reasonable travel costs and lost wages
      - Reimbursing an eyewitness's lost wages only if the testimony helps
    answer: Reimbursing an eyewitness for reasonable travel costs and lost wages
    explanation: >-
      A witness may be repaid for expenses and lost time. Pay that depends on the outcome or content
      of testimony is improper, even for an expert.
    authority: ABA Model Rule 3.4(b)
  - id: ethics-advocacy-harmful-document
    kind: mcq
    prompt: >-
      While assembling a production, a paralegal finds a responsive, nonprivileged email that
      badly hurts the client. The client asks her to leave it out. What should she do?
    options:
      - List it as privileged so that it can be withheld
      - Leave it out, since the documents belong to the client
      - Keep it with the responsive documents and tell the lawyer about the request
      - Return it to the client and keep no copy
    answer: Keep it with the responsive documents and tell the lawyer about the request
    explanation: >-
      A legal team may not conceal evidence that a proper request calls for. Ownership of the
      email gives the client no right to withhold it, and the lawyer must address the request.
    authority: ABA Model Rule 3.4(a), (d)
  - id: ethics-advocacy-negotiation-statement
    kind: mcq
    prompt: >-
      Under the ABA Model Rules, which knowingly untrue statement in a settlement negotiation
      is a violation?
    options:
      - '"That offer is insulting."'
      - '"The insurance policy limit is $50,000."'
      - '"My client is in no mood to compromise."'
      - '"We think this claim is worth far more than that."'
    answer: '"The insurance policy limit is $50,000."'
    explanation: >-
      A policy limit is a material fact, and a lawyer may not lie about it. Estimates of value
      and a party's attitude toward settling are by convention not treated as statements of material
      fact.
    authority: ABA Model Rule 4.1, cmt. 2
  - id: ethics-advocacy-silence-request
    kind: mcq
    prompt: >-
      A lawyer asks a bystander who saw an accident, and who has no tie to the client, not to
      speak with the other side. Is the request proper under the ABA Model Rules?
    options:
      - No, because the bystander is not the client's relative, employee or agent
      - Yes, because no payment was offered
      - No, because the bystander has not yet been subpoenaed
      - Yes, because the bystander may choose whom to talk to
    answer: No, because the bystander is not the client's relative, employee or agent
    explanation: >-
      A lawyer generally may not ask a nonclient to withhold information from another party. A
      witness may decline an interview on her own, but the lawyer may not prompt it.
    authority: ABA Model Rule 3.4(f)
  - id: ethics-advocacy-one-sided-hearing
    kind: mcq
    prompt: >-
      A lawyer asks for a temporary restraining order at a hearing that the other side does not
      attend because it had no notice. What must the lawyer tell the judge?
    options:
      - Only the facts that support the request
      - All known material facts, including the adverse ones
      - Everything that the client has ever said about the dispute
      - Adverse facts only if the judge asks for them
    answer: All known material facts, including the adverse ones
    explanation: >-
      With no opponent present, the lawyer must supply every known material fact needed for an
      informed decision. The usual freedom to present one side does not apply.
    authority: ABA Model Rule 3.3(d)
  - id: ethics-advocacy-press-statement
    kind: mcq
    prompt: >-
      A reporter asks a lawyer about a case that is about to go to a jury. Which statement is
      most clearly permitted by the ABA Model Rules?
    options:
      - '"The trial is scheduled to begin on Monday morning."'
      - '"Their expert is a known liar."'
      - '"The judge excluded his confession, which I will read to you."'
      - '"Their main witness failed a polygraph."'
    answer: '"The trial is scheduled to begin on Monday morning."'
    explanation: >-
      A lawyer may state the scheduling or result of any step in litigation. Comments on test
      results, inadmissible evidence or a witness's credibility are likely to prejudice the trial.
    authority: ABA Model Rule 3.6(a)-(b)
  - id: ethics-advocacy-company-manager
    kind: mcq
    prompt: >-
      A firm is suing a company that has counsel in the case. Which current employee may the firm's
      paralegal most likely interview without that counsel's consent?
    options:
      - The manager who directs the company's defense
      - An unrepresented clerk who merely saw the accident
      - The driver whose conduct is the basis of the suit
      - The officer who has the authority to settle the case
    answer: An unrepresented clerk who merely saw the accident
    explanation: >-
      The rule covers those who direct or regularly consult with counsel, can bind the company
      in the matter or whose acts may be imputed to it. A mere bystander employee falls outside
      those groups.
    authority: ABA Model Rule 4.2 and its comment
  - id: ethics-advocacy-delay-tactic
    kind: mcq
    prompt: >-
      A client tells the firm to file a series of motions whose only purpose is to run up the
      opponent's costs and stall the case. What should the lawyer do?
    options:
      - Refuse to file them
      - File them, since the client sets the objectives
      - Refuse unless the client agrees to pay any sanctions
      - File them under the client's own signature
    answer: Refuse to file them
    explanation: >-
      A lawyer may not use means whose only substantial purpose is to delay or burden someone.
      A client's control of objectives does not extend to requiring misconduct.
    authority: ABA Model Rules 3.2 and 4.4(a)
  - id: ethics-advocacy-after-verdict
    kind: mcq
    prompt: >-
      After the jury is discharged, a lawyer asks a paralegal to interview the jurors. No law
      or order forbids it. One juror says that she does not want to talk. What may the paralegal
      do?
    options:
      - Tell that juror that the court expects her to cooperate
      - Leave that juror alone and speak with those who are willing
      - Speak with no one, since contact with former jurors is always barred
      - Call that juror again after a week has passed
    answer: Leave that juror alone and speak with those who are willing
    explanation: >-
      Contact after discharge is allowed unless it is prohibited, unwanted or abusive. Once a
      juror declines, further attempts violate the rule.
    authority: ABA Model Rule 3.5(c)
  - id: ethics-advocacy-influence
    kind: mcq
    prompt: >-
      A lawyer tells a prospective client, "The zoning chair is my old roommate, so I can get
      this approved whatever the merits." The lawyer never actually contacts the chair. Is this
      misconduct?
    options:
      - No, because the friendship is real
      - Yes, because lawyers may not appear before any official whom they know socially
      - No, because the lawyer never acted on the statement
      - Yes, because it implies an ability to influence an official improperly
    answer: Yes, because it implies an ability to influence an official improperly
    explanation: >-
      Stating or implying improper influence is misconduct in itself. It damages trust in government
      whether or not the lawyer follows through.
    authority: ABA Model Rule 8.4(e)
