id: ethics-former-clients
areaId: ethics
title: Former clients and screening
order: 5
isPremium: true
keyRules:
  - >-
    Without consent, a lawyer may not oppose a former client in the same or a substantially related
    matter.
  - One lawyer's conflict is generally imputed to every lawyer in the firm.
  - >-
    Under the ABA Model Rules, a paralegal's conflict from an earlier job is not imputed, but
    the paralegal must be screened.
  - A screen must be timely and must cut off files, discussions and work on the matter.
  - >-
    A firm checks for conflicts before it takes confidential details, because even a prospective
    client's information is protected.
items:
  - id: ethics-former-clients-imputed
    kind: term
    prompt: Imputed disqualification
    answer: The rule that treats one lawyer's conflict as the conflict of the whole firm.
    explanation: >-
      It rests on the idea that lawyers who practice together share information and loyalties.
    authority: ABA Model Rule 1.10(a)
  - id: ethics-former-clients-screen
    kind: term
    prompt: Ethical wall
    answer: A set of procedures that isolates a conflicted person from a matter.
    explanation: Also called a screen, it blocks information from passing in either direction.
    authority: ABA Model Rule 1.0(k)
  - id: ethics-former-clients-substantially-related
    kind: term
    prompt: Substantially related matters
    answer: >-
      Two engagements so connected that confidences normally learned in the first would materially
      help in the second.
    explanation: The former client does not have to reveal the confidences to prove the connection.
    authority: ABA Model Rule 1.9, cmt. 3
  - id: ethics-former-clients-prospective-client
    kind: term
    prompt: Prospective client
    answer: A person who consults a lawyer about possibly hiring the lawyer for a matter.
    explanation: This person is owed some duties even if no engagement follows.
    authority: ABA Model Rule 1.18(a)
  - id: ethics-former-clients-former-client
    kind: term
    prompt: Former client
    answer: A person whose representation by a lawyer has ended.
    explanation: The lawyer still owes confidentiality and a limited duty of loyalty.
    authority: ABA Model Rule 1.9
  - id: ethics-former-clients-conflict-check
    kind: term
    prompt: Conflict check
    answer: A search of a firm's records for the people and entities involved in a new matter.
    explanation: It is repeated whenever a new party enters the case.
    authority: ABA Model Rule 1.7, cmt. 3
  - id: ethics-former-clients-motion-to-disqualify
    kind: term
    prompt: Motion to disqualify
    answer: A request that a court remove an opponent's lawyer or firm from a case.
    explanation: If it is granted, the client bears the cost and delay of finding new counsel.
    authority: Common law, majority rule
  - id: ethics-former-clients-lateral-hire
    kind: term
    prompt: Lateral hire
    answer: An experienced lawyer or paralegal who joins a firm from another legal employer.
    explanation: The new firm must learn which matters this person worked on before assigning
      work.
    authority: ABA Model Rule 1.10(a)(2)
  - id: ethics-former-clients-hot-potato
    kind: term
    prompt: Hot potato doctrine
    answer: >-
      The rule that a firm cannot cure a conflict by dropping one client to take on a more attractive
      one.
    explanation: Courts treat the dropped client as a current client when deciding the conflict.
    authority: Common law, majority rule
  - id: ethics-former-clients-revolving-door
    kind: term
    prompt: Revolving door
    answer: The movement of lawyers between government service and private practice.
    explanation: A special rule guards against using public office for private advantage.
    authority: ABA Model Rule 1.11
  - id: ethics-former-clients-time-limit
    kind: tf
    prompt: >-
      Under the ABA Model Rules, conflict duties to a former client expire five years after the
      matter closes.
    answer: false
    explanation: >-
      The rule has no time limit. The passage of time matters only if it has made the old information
      obsolete.
    authority: ABA Model Rule 1.9(a)
  - id: ethics-former-clients-clerical-staff
    kind: tf
    prompt: >-
      Screening duties can apply to a legal secretary who changes firms, as well as to a paralegal.
    answer: true
    explanation: >-
      The risk comes from access to confidential information, not from a job title. Any nonlawyer
      who worked on the other side of a matter should be screened.
    authority: ABA Model Rule 1.10, cmt. 4
  - id: ethics-former-clients-state-variation
    kind: tf
    prompt: >-
      States differ on whether screening a newly hired employee is enough to avoid disqualifying
      the firm.
    answer: true
    explanation: >-
      The ABA Model Rules and many courts accept a timely screen, but some jurisdictions are stricter.
      A firm must check its own state's rule.
    authority: ABA Model Rule 1.10; state variations
  - id: ethics-former-clients-resign-to-cure
    kind: tf
    prompt: >-
      A paralegal may tell a new employer what she learned about a former firm's client as long
      as she does not work on that client's matter.
    answer: false
    explanation: >-
      Staying off the matter does not release her from confidentiality. She may neither reveal
      the information nor use it against the former client.
    authority: NALA Code of Ethics; ABA Model Rule 1.9(c)
  - id: ethics-former-clients-former-client-consent
    kind: tf
    prompt: >-
      A former client can waive a lawyer's conflict by giving informed consent, confirmed in writing.
    answer: true
    explanation: >-
      The rule exists for the former client's protection, so that person may give it up. The lawyer
      must first explain the risks and alternatives.
    authority: ABA Model Rule 1.9(a)
  - id: ethics-former-clients-switching-firms
    kind: mcq
    prompt: >-
      A paralegal who worked for the plaintiff in a pending case joins the firm that represents
      the defendant. Under the ABA Model Rules, what should the new firm do?
    options:
      - Limit the paralegal to clerical tasks on the case
      - Withdraw, since the conflict is imputed to its lawyers
      - Let the paralegal work on it after signing a secrecy pledge
      - Screen the paralegal from the case and continue the representation
    answer: Screen the paralegal from the case and continue the representation
    explanation: >-
      A nonlawyer's conflict is not imputed to the firm, but the person must be kept out of the
      matter. Even clerical work on the case defeats the screen.
    authority: ABA Model Rule 1.10, cmt. 4
  - id: ethics-former-clients-attacking-own-work
    kind: mcq
    prompt: >-
      A lawyer drafted a contract for a seller, and that engagement has ended. The buyer now asks
      the lawyer to sue the seller to rescind the contract. Whose consent does the former-client
      rule require?
    options:
      - The seller's
      - No one's, since the engagement ended
      - The state bar's
      - The trial judge's
    answer: The seller's
    explanation: >-
      The suit concerns the same transaction and is materially adverse to the former client, so
      the seller must consent. The end of the engagement does not free a lawyer to attack the
      work done in it.
    authority: ABA Model Rule 1.9(a)
  - id: ethics-former-clients-unrelated-matter
    kind: mcq
    prompt: >-
      Six years ago a lawyer handled a speeding ticket for a driver and learned nothing else about
      him. A neighbor now wants the lawyer to sue him over a boundary. May the lawyer accept without
      his consent?
    options:
      - Yes, because the matters are not substantially related
      - No, unless the lawyer is screened from the old file
      - Yes, because a traffic case creates no attorney-client relationship
      - No, because a lawyer may not sue a former client
    answer: Yes, because the matters are not substantially related
    explanation: >-
      A lawyer may oppose a former client in an unrelated matter. The broad ban on adverse work
      in any matter applies only to current clients.
    authority: ABA Model Rule 1.9(a)
  - id: ethics-former-clients-screen-timing
    kind: mcq
    prompt: >-
      A firm knows that a paralegal starting next Monday worked for the opponent in one of its
      cases. When should the screen take effect?
    options:
      - When the opponent raises an objection
      - When a court rules that a conflict exists
      - Before the paralegal starts work
      - After the first month's probation
    answer: Before the paralegal starts work
    explanation: >-
      A screen is effective only if it is in place before information can pass. One built after
      an objection cannot undo what may already have been shared.
    authority: ABA Model Rule 1.0(k)
  - id: ethics-former-clients-screen-measures
    kind: mcq
    prompt: Which arrangement is the most effective screen for a conflicted paralegal?
    options:
      - Written notice to staff, blocked file access and a ban on discussing the case
      - Attendance at case meetings without speaking
      - Read-only access to the case's electronic file
      - An oral promise by the paralegal to forget the case
    answer: Written notice to staff, blocked file access and a ban on discussing the case
    explanation: >-
      A screen needs procedures that actually isolate the person and that the firm can prove.
      Read-only access and silent attendance both leave the paralegal inside the matter.
    authority: ABA Model Rule 1.0(k)
  - id: ethics-former-clients-intake-order
    kind: mcq
    prompt: >-
      A caller wants to tell a paralegal the whole story of a dispute with a business partner.
      What should the paralegal collect first?
    options:
      - Copies of the caller's most sensitive documents
      - A complete account, so that the lawyer can judge the merits of the claim
      - The names of the parties and the general nature of the matter
      - The lowest amount the caller would accept
    answer: The names of the parties and the general nature of the matter
    explanation: >-
      Names and subject matter are enough to run a conflict check. Hearing the whole story first
      may disqualify the firm from acting for an existing client on the other side.
    authority: ABA Model Rule 1.18(c)-(d)
  - id: ethics-former-clients-declined-consultation
    kind: mcq
    prompt: >-
      A wife consults a lawyer about divorce, reveals damaging financial details and hires someone
      else. Her husband then asks that lawyer to represent him in the divorce. Without her consent,
      may the lawyer do so?
    options:
      - No, because any contact with one spouse bars acting for the other
      - Yes, because she paid no consultation fee
      - No, because the lawyer learned information that could significantly harm her
      - Yes, because she never became a client
    answer: No, because the lawyer learned information that could significantly harm her
    explanation: >-
      A lawyer who received significantly harmful information from a prospective client may not
      oppose her in the same matter. It is the information that disqualifies, not the mere fact
      of contact.
    authority: ABA Model Rule 1.18(c)
  - id: ethics-former-clients-partner-conflict
    kind: mcq
    prompt: >-
      While at her present firm, a partner represented a company in a patent license. The engagement
      ended, and she remains at the firm. Another partner wants to attack that license for a new
      client. What do the ABA Model Rules require?
    options:
      - Written notice to the company, and nothing more
      - A screen around the first partner
      - Moving the new matter to another office of the firm
      - The company's informed consent
    answer: The company's informed consent
    explanation: >-
      The first partner's conflict is imputed to the whole firm, in all its offices. A screen
      can cure a conflict that a lawyer brings from a prior firm, but not one that arose from
      the firm's own work for a client.
    authority: ABA Model Rule 1.10(a)
  - id: ethics-former-clients-personal-belief
    kind: mcq
    prompt: >-
      One lawyer in a large firm has such strong personal objections to a client's industry that
      he could not represent it well. He will not work on the matter. May other lawyers in the
      firm take it?
    options:
      - Yes, but only after he has left the firm
      - No, unless a court approves a screen
      - No, because every conflict of one lawyer is imputed to the others in the firm
      - Yes, if his views pose no significant risk of limiting their work
    answer: Yes, if his views pose no significant risk of limiting their work
    explanation: >-
      A conflict based on one lawyer's personal interest is not imputed unless it threatens the
      others' representation. Imputation is aimed at conflicts of client loyalty and confidential
      information.
    authority: ABA Model Rule 1.10(a)(1)
  - id: ethics-former-clients-no-knowledge
    kind: mcq
    prompt: >-
      An associate's old firm represented a bank in a suit, but she never worked on it or learned
      anything about it. Her new firm represents the bank's opponent. Under the ABA Model Rules,
      is she disqualified?
    options:
      - No, because she acquired no material confidential information
      - Yes, until the bank's suit has ended
      - Yes, because her old firm's knowledge follows her
      - No, because associates carry no conflicts from one firm to another
    answer: No, because she acquired no material confidential information
    explanation: >-
      A departing lawyer is barred from a former firm's matter only if she worked on it or actually
      acquired material protected information. Knowledge that was merely imputed to her stays
      behind.
    authority: ABA Model Rule 1.9(b)
  - id: ethics-former-clients-lateral-lawyer
    kind: mcq
    prompt: >-
      A firm timely screens a newly hired lawyer who represented the opposing party at a prior
      firm, and gives her no part of the fee. What else does Model Rule 1.10 require?
    options:
      - A one-year wait before the lawyer may begin work
      - A court order approving the screening procedures
      - The signed consent of the lawyer's former firm
      - Prompt written notice to the former client
    answer: Prompt written notice to the former client
    explanation: >-
      The former client must be told of the screen in writing and may request certifications of
      compliance. The rule calls for notice, not anyone's permission.
    authority: ABA Model Rule 1.10(a)(2)
  - id: ethics-former-clients-agency-lawyer
    kind: mcq
    prompt: >-
      A lawyer personally led an agency's investigation of a company, then entered private practice.
      The company asks her to defend it in that same matter. What would allow her to do so under
      the ABA Model Rules?
    options:
      - The company's informed consent, confirmed in writing
      - A promise not to use the agency's files
      - The agency's informed consent, confirmed in writing
      - The passage of one year since she left
    answer: The agency's informed consent, confirmed in writing
    explanation: >-
      A former government lawyer may not act in a matter in which she participated personally
      and substantially unless the agency consents. The company's consent cannot waive the government's
      protection.
    authority: ABA Model Rule 1.11(a)
  - id: ethics-former-clients-former-mediator
    kind: mcq
    prompt: >-
      A lawyer served as mediator in a dispute that did not settle. One party now wants to hire
      him for the trial. Under the ABA Model Rules, whose informed consent is needed?
    options:
      - That of the mediation provider
      - That of all parties
      - No one's, because he was neutral
      - That of the hiring party alone
    answer: That of all parties
    explanation: >-
      A former neutral may not represent anyone in the same matter unless all parties consent,
      confirmed in writing. Neutrality is the reason for the rule, since both sides confided in
      him.
    authority: ABA Model Rule 1.12(a)
  - id: ethics-former-clients-hiring-disclosure
    kind: mcq
    prompt: >-
      A firm that has offered a paralegal a job asks about her past work so that it can check
      for conflicts. What should she provide?
    options:
      - Copies of her memos from each open matter
      - A summary of the strategy in each open matter
      - Client and party names with a brief general description of each matter
      - Nothing, since even a conflict check is forbidden
    answer: Client and party names with a brief general description of each matter
    explanation: >-
      Limited information may be shared to detect conflicts if doing so does not harm a client
      or compromise the privilege. Refusing altogether would leave the new firm unable to set
      up a screen.
    authority: ABA Model Rule 1.6(b)(7); NFPA Model Code
  - id: ethics-former-clients-freelancer
    kind: mcq
    prompt: >-
      A freelance paralegal is summarizing depositions for the plaintiff's firm. The defendant's
      firm offers her a document project in the same case. What should she do?
    options:
      - Accept it and keep the files on separate computers
      - Decline the project
      - Decline only until the summaries have been delivered
      - Accept it, since conflict rules bind only employees
    answer: Decline the project
    explanation: >-
      A paralegal may not work both sides of one matter, and no one can be screened from her own
      knowledge. Finishing the first assignment does not erase what she learned.
    authority: NFPA Model Code
  - id: ethics-former-clients-departed-lawyer
    kind: mcq
    prompt: >-
      The only lawyer who handled a client's matter leaves the firm, taking the client and the
      file. No one remaining has confidential information about it. May the firm now oppose that
      client in a related matter?
    options:
      - No, unless the firm screens all of its partners
      - Yes, but only after the departed lawyer consents
      - No, because the firm once represented that client in a related matter
      - Yes, because no remaining lawyer has material protected information
    answer: Yes, because no remaining lawyer has material protected information
    explanation: >-
      After a lawyer leaves, the firm is barred only if the matter is related and a remaining
      lawyer has material protected information. A related matter alone is not enough.
    authority: ABA Model Rule 1.10(b)
