id: judgment-calendaring
areaId: judgment
title: Calendars, priorities and files
order: 5
isPremium: true
keyRules:
  - >-
    Calendar every deadline when its trigger arrives, with advance reminders and a second person's
    check.
  - Do first the task whose delay would cause harm that cannot be undone.
  - >-
    When a date is uncertain, work to the earliest plausible one and have the attorney confirm
    it.
  - >-
    Report a mistake or a conflict between deadlines to the supervising attorney at once.
  - >-
    Keep each matter's file complete and current, and destroy it only under the retention policy.
items:
  - id: judgment-calendaring-tickler
    kind: term
    prompt: Tickler system
    answer: A set of dated reminders that prompts action ahead of deadlines.
    explanation: It warns early enough for the work to be done, not just on the due date.
    authority: Standard law-office practice
  - id: judgment-calendaring-master-calendar
    kind: term
    prompt: Master calendar
    answer: The central schedule of appearances and due dates for everyone in a firm.
    explanation: It lets others cover a matter when someone is away.
    authority: Standard law-office practice
  - id: judgment-calendaring-rules-based
    kind: term
    prompt: Rules-based calendaring
    answer: >-
      Software that computes a chain of due dates from one event by applying court requirements.
    explanation: Its output is only as good as the date and court entered.
    authority: Standard law-office practice
  - id: judgment-calendaring-triage
    kind: term
    prompt: Triage
    answer: Sorting incoming tasks by their urgency and the consequences of delay.
    explanation: It replaces doing work in the order of arrival.
    authority: Standard law-office practice
  - id: judgment-calendaring-retention-policy
    kind: term
    prompt: File retention policy
    answer: A firm's rules on how long closed matters are kept and how they are destroyed.
    explanation: State rules and limitation periods shape the schedule.
    authority: Standard law-office practice
  - id: judgment-calendaring-pleadings-index
    kind: term
    prompt: Pleadings index
    answer: A numbered, dated list of the court papers kept in a firm's file.
    explanation: It lets anyone find a filing without paging through the rest.
    authority: Standard law-office practice
  - id: judgment-calendaring-matter-number
    kind: term
    prompt: Matter number
    answer: A firm's unique internal code for one piece of work for a client.
    explanation: It differs from the case number that a court assigns.
    authority: Standard law-office practice
  - id: judgment-calendaring-conformed-copy
    kind: term
    prompt: Conformed copy
    answer: >-
      A duplicate of a court paper marked to show the original's filing stamp and signatures.
    explanation: It is the firm's proof of what was filed and when.
    authority: Standard law-office practice
  - id: judgment-calendaring-memo-to-file
    kind: term
    prompt: Memo to file
    answer: A dated internal note that records a conversation, decision or event.
    explanation: It is most valuable when written right away.
    authority: Standard law-office practice
  - id: judgment-calendaring-form-bank
    kind: term
    prompt: Form bank
    answer: A firm's collection of model documents kept for reuse.
    explanation: Each model must be checked against current law before use.
    authority: Standard law-office practice
  - id: judgment-calendaring-after-judgment
    kind: tf
    prompt: >-
      Once judgment is entered in a client's favor, the case has no more deadlines to calendar.
    answer: false
    explanation: >-
      Entry of judgment starts several new periods, including those for costs, attorney's fees
      and an appeal. In federal court, a motion for attorney's fees is ordinarily due within 14
      days.
    authority: Fed. R. Civ. P. 54(d)(2)(B)
  - id: judgment-calendaring-settlement-talks
    kind: tf
    prompt: Ongoing settlement talks ordinarily stop the statute of limitations from running.
    answer: false
    explanation: >-
      Negotiation alone does not stop the clock. The firm needs a tolling agreement or a timely
      filing.
    authority: Common law, majority rule
  - id: judgment-calendaring-other-side-dates
    kind: tf
    prompt: A firm should calendar the opposing party's deadlines as well as its own.
    answer: true
    explanation: >-
      A missed response by the other side may call for a motion or give the client an advantage.
      No one will notice unless the date is tracked.
    authority: Standard law-office practice
  - id: judgment-calendaring-email-attachments
    kind: tf
    prompt: When an email is saved to a matter's file, its attachments should be kept with it.
    answer: true
    explanation: >-
      The message and its attachments form one record of what was sent and when. Once they are
      separated, it can be hard to show which version of a document went out.
    authority: Standard law-office practice
  - id: judgment-calendaring-pending-extension
    kind: tf
    prompt: >-
      Once a motion for more time is filed, the original deadline can be taken off the calendar.
    answer: false
    explanation: >-
      Asking for an extension does not ordinarily grant one. The original date stands until the
      court changes it.
    authority: Standard law-office practice
  - id: judgment-calendaring-morning-tasks
    kind: mcq
    prompt: Four tasks are waiting on a Monday morning. Which should a paralegal do first?
    options:
      - Summarize a deposition that a partner wants by noon
      - Finalize a complaint whose limitations period ends today
      - Draft discovery responses due Friday
      - Return a client's routine status call
    answer: Finalize a complaint whose limitations period ends today
    explanation: >-
      Missing the limitations date would destroy the claim. The partner's summary is due sooner
      in the day, but that date can be moved.
    authority: Standard law-office practice
  - id: judgment-calendaring-two-attorneys
    kind: mcq
    prompt: >-
      Two attorneys each give a paralegal a full day's work due at five o'clock today. Both cannot
      be done. What is the best response?
    options:
      - Do the senior attorney's work and explain tomorrow
      - Do whichever was assigned first
      - Tell both at five o'clock that half of each is done
      - Tell both now and ask them to set the priority
    answer: Tell both now and ask them to set the priority
    explanation: >-
      The attorneys know the stakes and can reassign work if they hear in time. Silently choosing
      by seniority leaves the other with no chance to adjust.
    authority: Standard law-office practice
  - id: judgment-calendaring-discovered-error
    kind: mcq
    prompt: >-
      A paralegal realizes that she miscalendared a response that was due yesterday. What should
      she do first?
    options:
      - Tell the supervising attorney
      - Call the client to apologize and explain
      - File the response without comment
      - Ask opposing counsel for more time
    answer: Tell the supervising attorney
    explanation: >-
      The attorney must decide at once how to seek relief and what to tell the client. Approaching
      the other side first could make matters worse.
    authority: Standard law-office practice
  - id: judgment-calendaring-uncertain-service
    kind: mcq
    prompt: >-
      A client thinks that he was served with a complaint on either March 3 or March 6. Until
      the date is confirmed, how should the answer be calendared?
    options:
      - From March 3
      - From March 6
      - From the day the proof of service is filed
      - From the day he hired the firm
    answer: From March 3
    explanation: >-
      Using the earlier date is safe whichever proves right. Counting from March 6 risks a default.
    authority: Standard law-office practice
  - id: judgment-calendaring-new-injury-matter
    kind: mcq
    prompt: >-
      A firm accepts a client who was hit by a city bus. Besides the statute of limitations, which
      early deadline most needs checking?
    options:
      - A notice of claim to the responsible public body
      - The time for a notice of appeal
      - The exchange of expert witness reports
      - The date for proposed jury instructions
    answer: A notice of claim to the responsible public body
    explanation: >-
      Claims against public bodies often require notice within months, before any suit. The other
      dates arise only after a case is filed.
    authority: State tort claims acts
  - id: judgment-calendaring-trial-moved
    kind: mcq
    prompt: >-
      A court moves a trial up by a month. The scheduling order sets several deadlines by counting
      back from trial. What should the paralegal do?
    options:
      - Recalculate every dependent deadline and alert the team
      - Keep the old deadlines until the clerk sends new ones
      - Change only the trial date
      - Ask opposing counsel which dates apply
    answer: Recalculate every dependent deadline and alert the team
    explanation: >-
      Dates tied to the trial move with it, and here they come sooner. Changing only the trial
      date leaves the others dangerously late.
    authority: Standard law-office practice
  - id: judgment-calendaring-phone-extension
    kind: mcq
    prompt: >-
      Opposing counsel agrees by phone, and confirms in writing, to two more weeks for "the interrogatory
      answers." Responses to requests for admission were due on the same day as those answers.
      How should the calendar change?
    options:
      - Move both dates by two weeks
      - Move both dates, but by one week to leave a margin
      - Remove both dates until the court sets new ones
      - Move the date for the interrogatory answers and keep the other
    answer: Move the date for the interrogatory answers and keep the other
    explanation: >-
      An extension covers only what it names, so the other deadline stands. Assuming that both
      moved risks having the requests treated as admitted.
    authority: Standard law-office practice
  - id: judgment-calendaring-attorney-away
    kind: mcq
    prompt: >-
      An order arrives setting a hearing in three days. The responsible attorney is abroad and
      cannot be reached. What should the paralegal do?
    options:
      - Hold it for the attorney's return
      - Take it to another attorney in the firm now
      - Attend the hearing and ask the judge for more time
      - Sign and file a motion to postpone
    answer: Take it to another attorney in the firm now
    explanation: >-
      A lawyer must act before the hearing, so the matter has to be escalated. A paralegal may
      not sign a motion or appear for the client.
    authority: Standard law-office practice
  - id: judgment-calendaring-unclear-assignment
    kind: mcq
    prompt: >-
      An attorney who is away until tomorrow left a note asking a paralegal to summarize a lease
      and send the landlord "the usual notice." The paralegal cannot tell which notice is meant.
      Nothing is due this week. What is the best course?
    options:
      - Ask the landlord which notice it is expecting
      - Summarize the lease and send the notice that the firm uses most
      - Summarize the lease and hold the notice until she can ask
      - Hold both tasks until the attorney returns
    answer: Summarize the lease and hold the notice until she can ask
    explanation: >-
      Work that is clear can go ahead, while a step with legal effect waits for instructions.
      Guessing at the notice could affect the client's rights and may be hard to undo.
    authority: Standard law-office practice
  - id: judgment-calendaring-long-lead-task
    kind: mcq
    prompt: A demand package is due in six weeks. Which step should be started first?
    options:
      - Numbering the exhibits
      - Drafting the cover letter that will go with the package
      - Totaling the medical bills
      - Ordering records that take a month to arrive
    answer: Ordering records that take a month to arrive
    explanation: >-
      Work that depends on outsiders and holds up other steps goes first. The bills cannot be
      totaled until the records come.
    authority: Standard law-office practice
  - id: judgment-calendaring-signed-original
    kind: mcq
    prompt: >-
      A client brings in the signed original of a disputed contract. The attorney wants key clauses
      highlighted. What should the paralegal do?
    options:
      - Scan the original and then shred it
      - Stamp the original as received and highlight it
      - Highlight the original in a light color
      - Secure the original and mark a copy
    answer: Secure the original and mark a copy
    explanation: >-
      An original may become evidence and must stay unaltered. A scan does not preserve everything
      that an examiner might need.
    authority: Standard law-office practice
  - id: judgment-calendaring-closed-file-review
    kind: mcq
    prompt: >-
      A closed file has reached its destruction date. Which item should be pulled out and not
      shredded?
    options:
      - Duplicates of routine cover letters
      - Printouts of reported cases
      - Copies of filed pleadings
      - The client's original will
    answer: The client's original will
    explanation: >-
      Originals with legal effect belong to the client and must be returned or safeguarded. Filed
      pleadings can be obtained again from the court.
    authority: ABA Model Rule 1.15(a)
  - id: judgment-calendaring-returning-client
    kind: mcq
    prompt: >-
      A business client with a pending lawsuit asks the firm to handle an unrelated lease. How
      should the new work be set up?
    options:
      - Under a new client number
      - As a separate matter, with no conflict check needed
      - As a separate matter, after a new conflict check
      - As a subfolder of the lawsuit
    answer: As a separate matter, after a new conflict check
    explanation: >-
      Each matter has its own parties, deadlines and bills. Being an existing client does not
      clear the landlord for conflicts.
    authority: Standard law-office practice
  - id: judgment-calendaring-sorting-names
    kind: mcq
    prompt: In an alphabetical filing system, which client file comes first?
    options:
      - Green, Thomas
      - Greene, Alice
      - Greenfield, Beth
      - Greenberg, Adam
    answer: Green, Thomas
    explanation: >-
      Files are ordered by surname, and a shorter name comes before a longer one that begins with
      it. First names matter only when surnames match.
    authority: Standard alphabetic filing rules
  - id: judgment-calendaring-dormant-matter
    kind: mcq
    prompt: >-
      A matter has no pending deadline and has had no activity for months. Which practice best
      keeps it from being forgotten?
    options:
      - A recurring review date
      - Leaving it on the attorney's desk
      - Moving it to closed storage
      - Waiting for the client to call
    answer: A recurring review date
    explanation: >-
      Every open matter should have a next date on the calendar. Relying on the client to call
      invites neglect.
    authority: ABA Model Rule 1.3
  - id: judgment-calendaring-judge-requirements
    kind: mcq
    prompt: >-
      A paralegal has computed a brief's due date from the statewide rules. What else must be
      checked before it is calendared?
    options:
      - Opposing counsel's calendar
      - The client's preferred date
      - Local rules and the judge's orders in the case
      - The date used in the firm's last similar case
    answer: Local rules and the judge's orders in the case
    explanation: >-
      Local rules and case-specific orders often change the default time. A date from another
      case may rest on different orders.
    authority: Standard law-office practice
