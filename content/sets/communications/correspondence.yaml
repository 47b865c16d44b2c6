id: communications-correspondence
areaId: communications
title: Letters, email and telephone
order: 6
isPremium: true
keyRules:
  - >-
    State the purpose of a letter or email at the start, and end with the action needed and its
    date.
  - Match the language to the reader, and keep the tone courteous even with an opponent.
  - A letter that gives legal advice or an opinion goes out over the lawyer's signature.
  - Confirm important conversations in writing, and keep a copy of everything sent.
  - >-
    Check recipients and attachments before sending, and leave no confidential details where others
    may find them.
items:
  - id: communications-correspondence-demand-letter
    kind: term
    prompt: Demand letter
    answer: >-
      A message that states a client's claim and calls on the recipient to pay or act by a deadline.
    explanation: It is written to persuade and may later be read by a judge.
    authority: Standard law-office practice
  - id: communications-correspondence-opinion-letter
    kind: term
    prompt: Opinion letter
    answer: A lawyer's written analysis of how the law applies to a client's facts, with advice.
    explanation: A paralegal may draft it, but the lawyer must review and sign it.
    authority: Standard law-office practice
  - id: communications-correspondence-transmittal-letter
    kind: term
    prompt: Transmittal letter
    answer: A short cover note that identifies the documents sent with it.
    explanation: It creates a record of what was sent, to whom and when.
    authority: Standard business correspondence
  - id: communications-correspondence-confirming-letter
    kind: term
    prompt: Confirming letter
    answer: >-
      A written record of an oral agreement or conversation, sent to the other participant.
    explanation: It gives the recipient a chance to correct any misunderstanding at once.
    authority: Standard law-office practice
  - id: communications-correspondence-status-letter
    kind: term
    prompt: Status letter
    answer: A periodic update telling a client where a matter stands and what comes next.
    explanation: It is worth sending even when the only news is that the court has not ruled.
    authority: Standard law-office practice
  - id: communications-correspondence-salutation
    kind: term
    prompt: Salutation
    answer: The greeting that opens a letter.
    explanation: It normally uses the recipient's title and last name.
    authority: Standard business correspondence
  - id: communications-correspondence-reference-line
    kind: term
    prompt: Reference line
    answer: >-
      The brief heading, often introduced by "Re," that identifies the matter a letter concerns.
    explanation: It commonly gives the case name and a file or claim number.
    authority: Standard business correspondence
  - id: communications-correspondence-inside-address
    kind: term
    prompt: Inside address
    answer: The recipient's name, title and mailing details as typed on the letter itself.
    explanation: It appears below the date and matches the envelope.
    authority: Standard business correspondence
  - id: communications-correspondence-complimentary-close
    kind: term
    prompt: Complimentary close
    answer: The courteous phrase, such as "Sincerely," that comes just before the signature.
    explanation: Only its first word is capitalized, as in "Very truly yours."
    authority: Standard business correspondence
  - id: communications-correspondence-blind-copy
    kind: term
    prompt: Blind copy
    answer: A duplicate sent to someone without the addressee's knowledge.
    explanation: On paper, the "bcc" notation appears only on the duplicates and not on the original.
    authority: Standard business correspondence
  - id: communications-correspondence-esquire
    kind: tf
    prompt: >-
      "Ms." before a lawyer's name and "Esq." after it should be used together in an address.
    answer: false
    explanation: Use a courtesy title or "Esq.," but not both. The two do the same job.
    authority: Standard business correspondence
  - id: communications-correspondence-email-record
    kind: tf
    prompt: >-
      An email about a client's matter should be saved to the client's file just as a letter would
      be.
    answer: true
    explanation: >-
      Email is correspondence and may be the only record of an instruction or agreement. Leaving
      it in one person's inbox hides it from the rest of the team.
    authority: Standard law-office practice
  - id: communications-correspondence-footer
    kind: tf
    prompt: >-
      A confidentiality notice at the foot of an email guarantees that a misdirected message stays
      protected.
    answer: false
    explanation: >-
      A notice may alert an honest recipient, but it cannot undo a disclosure. Checking the address
      before sending is the real safeguard.
    authority: Standard law-office practice
  - id: communications-correspondence-capitals
    kind: tf
    prompt: >-
      Typing a sentence in all capital letters is a professional way to stress a deadline in an
      email.
    answer: false
    explanation: >-
      Readers take all capitals as shouting. State the deadline early and in its own sentence
      instead.
    authority: Standard business correspondence
  - id: communications-correspondence-second-page
    kind: tf
    prompt: >-
      The second page of a business letter normally carries a heading with the recipient's name,
      the date and the page number.
    answer: true
    explanation: >-
      The heading identifies the page if it becomes separated. Full letterhead is used only for
      the first page.
    authority: Standard business correspondence
  - id: communications-correspondence-layout
    kind: mcq
    prompt: >-
      In a letter, the date, address, paragraphs and closing all begin at the left margin, with
      no indents. Which format is this?
    options:
      - Semiblock
      - Memorandum
      - Full block
      - Modified block
    answer: Full block
    explanation: >-
      Full block style aligns every element at the left. Modified block moves the date and closing
      to the center or right.
    authority: Standard business correspondence
  - id: communications-correspondence-greeting-mark
    kind: mcq
    prompt: >-
      Which mark follows the greeting in a formal American business letter with standard punctuation?
    options:
      - A semicolon
      - A dash
      - A comma
      - A colon
    answer: A colon
    explanation: >-
      A formal greeting ends with a colon. A comma suits personal letters, and a semicolon is
      never used there.
    authority: Standard business correspondence
  - id: communications-correspondence-judge-address
    kind: mcq
    prompt: >-
      A paralegal is preparing a letter to a trial judge. Which words should come before the judge's
      full name in the address?
    options:
      - The Honorable
      - The Esteemed Judge
      - Your Honor
      - His or Her Excellency
    answer: The Honorable
    explanation: >-
      "The Honorable" precedes the full name in an address. "Your Honor" is for speaking to a
      judge in court.
    authority: Standard business correspondence
  - id: communications-correspondence-subject-line
    kind: mcq
    prompt: >-
      A paralegal needs a client to sign interrogatory answers by Friday. Which email subject
      line is best?
    options:
      - Important legal matter
      - 'Re: Re: Fwd: documents and a few other things we talked about'
      - Please sign your written answers by Friday, May 9
      - Following up
    answer: Please sign your written answers by Friday, May 9
    explanation: >-
      A good subject line names the action and the date. A general claim of importance does not
      tell the reader what to do.
    authority: Standard business correspondence
  - id: communications-correspondence-lay-reader
    kind: mcq
    prompt: Which sentence is best in a letter to a client with no legal training?
    options:
      - Be advised that your examination is set for June 3.
      - Pursuant to Rule 30, you will be deposed on June 3.
      - The other side's lawyer will ask you questions under oath on June 3 at our office.
      - Your deposition has been duly noticed for June 3.
    answer: The other side's lawyer will ask you questions under oath on June 3 at our office.
    explanation: >-
      The sentence tells the client in everyday words what will happen. The shorter versions assume
      that the reader already knows the procedure.
    authority: Plain-language writing practice
  - id: communications-correspondence-first-sentence
    kind: mcq
    prompt: Which is the best opening for a letter that sends a deed to a client for signature?
    options:
      - Enclosed herewith please find the above-referenced instrument.
      - Please sign the enclosed deed before a notary and return it by July 8.
      - This letter is being written to you in regard to your matter.
      - As you are no doubt aware, real estate transactions involve a number of documents.
    answer: Please sign the enclosed deed before a notary and return it by July 8.
    explanation: >-
      The opening gives the purpose, the action and the date. "Enclosed herewith please find"
      is a stock formula that asks for nothing.
    authority: Standard business correspondence
  - id: communications-correspondence-oral-extension
    kind: mcq
    prompt: >-
      Opposing counsel's office agrees by phone to a two-week extension for discovery responses.
      What should the paralegal do next?
    options:
      - Change the calendar and do nothing else
      - Confirm the new date in writing
      - Wait for the other office to put it in writing
      - Make a private note and rely on the other office's word
    answer: Confirm the new date in writing
    explanation: >-
      A prompt confirmation with the exact date gives both sides the same record. A private note
      shows only what one side believed.
    authority: Standard law-office practice
  - id: communications-correspondence-hostile-email
    kind: mcq
    prompt: >-
      A paralegal receives an insulting email from the opposing firm about a scheduling mix-up.
      What is the best reply?
    options:
      - A list of the other firm's past mistakes in the case
      - A point-by-point answer in the same tone
      - A sarcastic note, with a copy to the judge's clerk
      - A brief, factual proposal
    answer: A brief, factual proposal
    explanation: >-
      Any message may end up as an exhibit, and a calm one serves the client. Matching the tone
      prolongs the quarrel and leaves the schedule unresolved.
    authority: Standard business correspondence
  - id: communications-correspondence-voicemail
    kind: mcq
    prompt: >-
      A paralegal calling a divorce client reaches the voicemail of a home phone that the family
      shares. The client has given no instructions about messages. Which message is best?
    options:
      - The firm's name and the date of the divorce hearing
      - A summary of the spouse's latest settlement offer
      - A reminder to bring in the bank statements
      - The paralegal's first name and a direct number, with no details
    answer: The paralegal's first name and a direct number, with no details
    explanation: >-
      Anyone in the home may hear the message, so it should reveal nothing about the matter. Even
      the firm's name and a hearing date disclose information.
    authority: Standard law-office practice; ABA Model Rule 1.6(c)
  - id: communications-correspondence-copying-client
    kind: mcq
    prompt: >-
      A lawyer wants a client to see an email that the firm is sending to opposing counsel. What
      is the safest method?
    options:
      - Add the client to the "cc" line
      - Add the client to the "bcc" line
      - Ask opposing counsel to pass the message along to the client
      - Forward it separately
    answer: Forward it separately
    explanation: >-
      A separate message keeps the client out of the thread. A client who is copied, even blindly,
      may reply to all and reveal confidences.
    authority: ABA Formal Op. 503
  - id: communications-correspondence-work-address
    kind: mcq
    prompt: >-
      A client who is suing her employer asks the firm to write to her at her work email address.
      What should the paralegal do?
    options:
      - Ask the employer to promise not to read the messages
      - Use the address but mark each message "Personal"
      - Use the address, since the client chose it
      - Alert the lawyer, since the employer may be able to read that account
    answer: Alert the lawyer, since the employer may be able to read that account
    explanation: >-
      Employers often have access to workplace email, so the client needs a warning and a private
      alternative. A label does not keep the employer out.
    authority: ABA Formal Op. 11-459
  - id: communications-correspondence-bad-news
    kind: mcq
    prompt: >-
      The court has dismissed a client's main claim. What is the best way for the firm to tell
      the client?
    options:
      - A line in the next monthly invoice
      - A prompt call or meeting with the lawyer, followed by a letter
      - A copy of the order with no explanation
      - A short text message from the paralegal
    answer: A prompt call or meeting with the lawyer, followed by a letter
    explanation: >-
      Serious news calls for a conversation in which the client can ask questions and get advice.
      Sending the order alone leaves the client to guess what it means.
    authority: Standard law-office practice; ABA Model Rule 1.4
  - id: communications-correspondence-notation
    kind: mcq
    prompt: >-
      A letter is going out with a copy of a contract in the same envelope. Which notation belongs
      below the signature block?
    options:
      - cc
      - P.S.
      - Enclosure
      - Attention
    answer: Enclosure
    explanation: >-
      The enclosure notation tells the reader that something else should be in the envelope. "Cc"
      shows who else is receiving the letter.
    authority: Standard business correspondence
  - id: communications-correspondence-proof-of-delivery
    kind: mcq
    prompt: >-
      A lawyer wants a signed record showing that a mailed notice reached its addressee. Which
      method provides it?
    options:
      - Certified mail with a return receipt
      - First-class mail with a certificate of mailing
      - Metered mail with a dated postmark
      - First-class mail with a file copy kept
    answer: Certified mail with a return receipt
    explanation: >-
      A return receipt records delivery and the recipient's signature. A certificate of mailing
      proves only that the item was sent.
    authority: Standard law-office practice
  - id: communications-correspondence-form-letter
    kind: mcq
    prompt: >-
      A paralegal adapts a letter from another client's file for a new matter. What is the most
      important check before it goes out?
    options:
      - That the wording matches the earlier letter exactly
      - That the letter is no longer than the earlier one
      - That no names or facts from the earlier matter remain
      - That the earlier client has approved the new letter's tone
    answer: That no names or facts from the earlier matter remain
    explanation: >-
      Leftover details make the letter wrong and expose another client's information. A model
      is a starting point and should be changed to fit.
    authority: Standard law-office practice
  - id: communications-correspondence-taking-message
    kind: mcq
    prompt: >-
      A court clerk calls with a changed hearing time while the lawyer is out. What should the
      paralegal do before hanging up?
    options:
      - Explain why the lawyer would prefer the original time
      - Read back the case, date and time, and get the clerk's name and number
      - Ask the clerk to call again when the lawyer is in
      - Thank the clerk and plan to write it down later
    answer: Read back the case, date and time, and get the clerk's name and number
    explanation: >-
      Reading details back catches errors while they can still be fixed, and a name and number
      allow follow-up. Asking the clerk to call again risks losing the message.
    authority: Standard law-office practice
