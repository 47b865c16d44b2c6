id: communications-witness-interviewing
areaId: communications
title: Interviewing witnesses
order: 7
isPremium: true
keyRules:
  - Interview witnesses early and separately, before memories fade or blend.
  - >-
    Say who you are and whom the firm represents, and ask whether the witness has a lawyer in
    the matter.
  - >-
    Use neutral wording, and separate what the witness perceived from what the witness heard or
    assumed.
  - >-
    A statement should be in the witness's own words, complete, reviewed, signed and dated.
  - >-
    Assess each witness's opportunity to observe, consistency and possible bias, and report them
    to the lawyer.
items:
  - id: communications-witness-interviewing-friendly-witness
    kind: term
    prompt: Friendly witness
    answer: A person with information who favors the client and cooperates willingly.
    explanation: Eagerness to help can lead such a person to overstate what was seen.
    authority: Standard interviewing practice
  - id: communications-witness-interviewing-neutral-witness
    kind: term
    prompt: Neutral witness
    answer: A person with information who has no tie to either side and no stake in the result.
    explanation: Juries tend to give this person's account the most weight.
    authority: Standard interviewing practice
  - id: communications-witness-interviewing-reluctant-witness
    kind: term
    prompt: Reluctant witness
    answer: A person with information who would rather not get involved.
    explanation: The cause is often fear of lost time or retaliation, not dislike of the client.
    authority: Standard interviewing practice
  - id: communications-witness-interviewing-witness-statement
    kind: term
    prompt: Witness statement
    answer: A person's own account of events, written or recorded and then adopted as accurate.
    explanation: It preserves the account and can be used if the story later changes.
    authority: Standard interviewing practice
  - id: communications-witness-interviewing-negative-statement
    kind: term
    prompt: Negative statement
    answer: >-
      A signed confirmation that a person did not see or does not know anything about an event.
    explanation: It makes it hard for that person to appear later with a damaging account.
    authority: Standard interviewing practice
  - id: communications-witness-interviewing-canvass
    kind: term
    prompt: Canvass
    answer: >-
      A door-to-door or systematic search of an area for people who saw or heard something.
    explanation: It often finds people whom the police report does not list.
    authority: Standard investigative practice
  - id: communications-witness-interviewing-skip-tracing
    kind: term
    prompt: Skip tracing
    answer: Using records and contacts to locate a person who has moved or disappeared.
    explanation: Property records, licensing boards and former neighbors are common sources.
    authority: Standard investigative practice
  - id: communications-witness-interviewing-cognitive-interview
    kind: term
    prompt: Cognitive interview
    answer: >-
      A method that aids recall by having a person mentally return to the scene and report every
      detail.
    explanation: It relies on uninterrupted narration instead of rapid questions.
    authority: Standard interviewing practice
  - id: communications-witness-interviewing-corroboration
    kind: term
    prompt: Corroboration
    answer: Independent evidence that supports a person's account.
    explanation: A time-stamped receipt can supply it for a claim about where someone was.
    authority: Standard investigative practice
  - id: communications-witness-interviewing-suggestibility
    kind: term
    prompt: Suggestibility
    answer: The tendency to absorb details from questions or other people into one's own memory.
    explanation: It is especially strong in young children.
    authority: Standard interviewing practice
  - id: communications-witness-interviewing-must-talk
    kind: tf
    prompt: >-
      A witness is legally required to answer questions in an informal interview with a party's
      paralegal.
    answer: false
    explanation: >-
      An informal interview is voluntary. Testimony can be compelled only through legal process
      such as a subpoena.
    authority: Fed. R. Civ. P. 45
  - id: communications-witness-interviewing-confidence
    kind: tf
    prompt: A witness who sounds certain months after an event may still be mistaken.
    answer: true
    explanation: >-
      Confidence can grow with retelling and feedback while accuracy does not. The account should
      be checked against other evidence.
    authority: Standard interviewing practice
  - id: communications-witness-interviewing-privileged-talk
    kind: tf
    prompt: >-
      A paralegal may assure an independent eyewitness that their conversation is covered by the
      attorney-client privilege.
    answer: false
    explanation: >-
      The privilege covers communications with the client, not with outside witnesses. The paralegal's
      notes may be work product, but the witness can be asked what was said.
    authority: Hickman v. Taylor, 329 U.S. 495 (1947)
  - id: communications-witness-interviewing-report-contents
    kind: tf
    prompt: >-
      A paralegal's report of a witness interview should assess how the witness is likely to come
      across to a jury.
    answer: true
    explanation: >-
      The lawyer may not meet the witness for months and needs to know how clear and believable
      the person is. The assessment belongs in the report to the lawyer, not in the statement
      that the witness signs.
    authority: Standard interviewing practice
  - id: communications-witness-interviewing-other-side
    kind: tf
    prompt: >-
      A nonparty eyewitness who has no lawyer may be interviewed even after giving a statement
      to the other side.
    answer: true
    explanation: >-
      An ordinary fact witness belongs to neither party. Both sides may ask for an interview.
    authority: ABA Model Rule 3.4(f)
  - id: communications-witness-interviewing-introduction
    kind: mcq
    prompt: >-
      A paralegal for the plaintiff's firm phones an eyewitness. Which introduction is proper?
    options:
      - '"I''m a paralegal with the firm that represents the injured driver."'
      - '"I''m calling from the court about your testimony."'
      - '"I''m conducting a neutral review of the accident."'
      - '"I''m with the legal team, and you need to answer a few questions for us."'
    answer: '"I''m a paralegal with the firm that represents the injured driver."'
    explanation: >-
      The witness should know the caller's role and whose side the caller is on. Claiming to be
      neutral misleads an unrepresented person.
    authority: ABA Model Rules 4.1, 4.3 and 5.3
  - id: communications-witness-interviewing-two-witnesses
    kind: mcq
    prompt: >-
      Two coworkers saw the same accident and offer to be interviewed together to save time. What
      should the paralegal do?
    options:
      - Interview each one separately
      - Interview only the one who remembers more
      - Ask them to agree on one written account first
      - Interview them together so that they can fill each other's gaps
    answer: Interview each one separately
    explanation: >-
      Witnesses who hear each other tend to merge their memories. Filling each other's gaps destroys
      the value of two independent accounts.
    authority: Standard interviewing practice
  - id: communications-witness-interviewing-wording
    kind: mcq
    prompt: Which question is least likely to distort an eyewitness's memory?
    options:
      - '"How fast was the truck going when it smashed into her?"'
      - '"Didn''t the truck seem to be speeding?"'
      - '"What did you notice about how the truck was moving?"'
      - '"Did you see the truck''s broken headlight?"'
    answer: '"What did you notice about how the truck was moving?"'
    explanation: >-
      The question assumes nothing and uses no loaded word. "Smashed" suggests high speed, and
      "the broken headlight" implies that there was one.
    authority: Standard interviewing practice
  - id: communications-witness-interviewing-phone-video
    kind: mcq
    prompt: >-
      During an interview, a bystander mentions that she filmed the collision on her phone. What
      is the best request to make?
    options:
      - Send the video and then delete it from the phone
      - Post the video online so that the firm can download it
      - Keep the video and send an unedited copy
      - Trim the video to the moment of impact and send that
    answer: Keep the video and send an unedited copy
    explanation: >-
      The original should stay intact, and the firm needs a complete copy. Trimming removes context
      and invites a claim that the recording was altered.
    authority: Standard interviewing practice
  - id: communications-witness-interviewing-recording
    kind: mcq
    prompt: >-
      A paralegal wants to record a phone interview with a witness in another state. What is the
      safest practice?
    options:
      - Get the lawyer's approval and the witness's consent on the recording
      - Record silently, since the paralegal is a party to the call
      - Get the client's consent and record without telling the witness
      - Record first and ask permission at the end
    answer: Get the lawyer's approval and the witness's consent on the recording
    explanation: >-
      Some states require every participant's consent to a recording. The federal rule allowing
      one party's consent does not displace those laws.
    authority: 18 U.S.C. § 2511(2)(d); state recording statutes
  - id: communications-witness-interviewing-correction
    kind: mcq
    prompt: >-
      Reading over a typed statement, a witness finds that it gives the wrong street name. What
      should happen?
    options:
      - The error stays, since changes weaken a statement
      - The witness corrects it and initials the change
      - The witness signs now, and the paralegal fixes it later
      - The paralegal notes the error in a separate private memo
    answer: The witness corrects it and initials the change
    explanation: >-
      An initialed correction makes the statement accurate and shows that the witness read it.
      Altering a statement after it is signed destroys its reliability.
    authority: Standard interviewing practice
  - id: communications-witness-interviewing-harmful-account
    kind: mcq
    prompt: >-
      An eyewitness tells the paralegal that the firm's client ran the red light. What should
      the paralegal do?
    options:
      - Explain why the witness must be mistaken
      - Leave that part out of the interview memo
      - Get the details and report them
      - End the interview before the witness says more
    answer: Get the details and report them
    explanation: >-
      The lawyer needs bad facts to evaluate the case and prepare for them. Cutting the interview
      short only leaves the details to the opponent.
    authority: Standard interviewing practice
  - id: communications-witness-interviewing-unwilling
    kind: mcq
    prompt: A bystander says, "I don't want to get mixed up in this." Which response is best?
    options:
      - Warn that she could be arrested for refusing
      - Ask what worries her and offer a short talk at a time that suits her
      - Promise that she will never have to testify
      - Offer a payment if her account proves helpful
    answer: Ask what worries her and offer a short talk at a time that suits her
    explanation: >-
      Finding and easing the concern often wins cooperation. A promise that she will not testify
      is one that the firm cannot keep.
    authority: Standard interviewing practice
  - id: communications-witness-interviewing-child
    kind: mcq
    prompt: >-
      A paralegal is asked to interview a seven-year-old who saw a playground injury. Which approach
      is best?
    options:
      - Praise the answers that help the client
      - Use simple, open prompts and say that "I don't know" is a fine answer
      - Repeat a question until the answer changes
      - Use mostly yes-or-no questions to keep it easy
    answer: Use simple, open prompts and say that "I don't know" is a fine answer
    explanation: >-
      Children tend to guess and to please adults, so they need open prompts and permission not
      to know. Yes-or-no questions invite agreement instead of memory.
    authority: Standard interviewing practice
  - id: communications-witness-interviewing-distance
    kind: mcq
    prompt: >-
      A witness at the scene is unsure how many feet she stood from the collision. What is the
      best way to get a reliable figure?
    options:
      - Use the distance that best supports the client
      - Ask her to pick a round number
      - Have her show where she stood, then measure
      - Tell her the distance that another witness gave
    answer: Have her show where she stood, then measure
    explanation: >-
      People estimate distances poorly but can often point out positions. A guessed number may
      later be used to discredit her whole account.
    authority: Standard investigative practice
  - id: communications-witness-interviewing-vantage
    kind: mcq
    prompt: >-
      Which fact bears most directly on an eyewitness's ability to perceive a nighttime collision?
    options:
      - She is a cousin of the plaintiff
      - She was convicted of fraud several years ago
      - She was a block away and without her glasses
      - She gave the police a different account last month
    answer: She was a block away and without her glasses
    explanation: >-
      Distance and eyesight affect what she could see. Kinship suggests bias, and a fraud conviction
      or changed story bears on truthfulness or consistency.
    authority: Standard interviewing practice
  - id: communications-witness-interviewing-priority
    kind: mcq
    prompt: >-
      A firm has just taken an accident case. Which witness should ordinarily be interviewed first?
    options:
      - The client's spouse, who heard about it later
      - A mechanic who inspected the car and wrote a full report
      - The custodian of the hospital's billing records
      - An eyewitness who is moving overseas next week
    answer: An eyewitness who is moving overseas next week
    explanation: >-
      Evidence that may soon be lost comes first. The others will remain available or have already
      made a record.
    authority: Standard investigative practice
  - id: communications-witness-interviewing-last-questions
    kind: mcq
    prompt: What should a paralegal be sure to ask before ending a witness interview?
    options:
      - How much the witness thinks the claim is worth
      - Whether the witness will refuse to speak with the other side's investigator
      - Whether the witness thinks the client should win
      - Who else may know something, and how to reach the witness later
    answer: Who else may know something, and how to reach the witness later
    explanation: >-
      Each witness is a source of further leads, and a case may last longer than an address. Opinions
      about who should win are not evidence.
    authority: Standard interviewing practice
  - id: communications-witness-interviewing-declines-to-sign
    kind: mcq
    prompt: >-
      A witness reads her typed statement and agrees that it is accurate, but she will not sign
      anything. What should the paralegal do?
    options:
      - Sign her name for her and add the paralegal's initials
      - Warn her that refusing to sign can be punished as contempt
      - Discard it, since an unsigned statement has no use
      - Note on it that she read it, called it accurate and declined to sign
    answer: Note on it that she read it, called it accurate and declined to sign
    explanation: >-
      A dated note preserves the fact that the witness reviewed and agreed with the account. An
      unsigned statement is still useful for evaluating the case and refreshing her memory, and
      she has no duty to sign it.
    authority: Standard interviewing practice
  - id: communications-witness-interviewing-expert-preparation
    kind: mcq
    prompt: >-
      A paralegal will interview a consulting engineer about a machine failure. What is the best
      preparation?
    options:
      - Gather only the documents that favor the client
      - Write out the conclusion that the engineer should reach
      - Prepare nothing, so as to keep an open mind
      - Learn the basic technical terms and review the file
    answer: Learn the basic technical terms and review the file
    explanation: >-
      Background knowledge lets the interviewer ask useful questions and follow the answers. An
      expert who sees only favorable material gives an opinion that will not hold up.
    authority: Standard interviewing practice
  - id: communications-witness-interviewing-sole-interviewer
    kind: mcq
    prompt: >-
      A paralegal interviews a witness alone and takes no signed or recorded statement. The witness
      tells a different story at trial. What problem does the firm face?
    options:
      - The paralegal may have to testify to prove the earlier account
      - The paralegal's notes automatically become sworn testimony
      - The court must exclude both versions
      - The witness can no longer be cross-examined
    answer: The paralegal may have to testify to prove the earlier account
    explanation: >-
      Without a statement, the only proof of the earlier account is the person who heard it. Notes
      that the witness never adopted are not the witness's own statement.
    authority: Standard investigative practice
