id: grocery-store-fall
areaId: torts
title: A fall in the freezer aisle
order: 5
isPremium: true
timeLimitMin: 90
task: >-
  The firm represents a shopper who fell in a grocery store. Write an office memorandum on
  whether she can prove that the store had notice of the hazard and how her own conduct may
  affect her recovery. Assume that the fall caused her injury and that her damages are $80,000.
  Show what she would recover if a jury assigned her 25 percent of the fault, and what she would
  recover at 50 percent.


  The State of Tamarack and its authorities are fictional. Use only the materials provided, and
  write no more than 700 words.
facts: >-
  Today is February 9, 2026. On November 8, 2025, our client went to Greenbasket Market to buy
  food for her grandson's birthday party. She has shopped there every week for ten years and
  belongs to its rewards program. She was wearing flat, rubber-soled shoes.


  At 4:50 p.m., she turned into the freezer aisle, slipped in a puddle of melted vanilla ice
  cream and broke her hip. The puddle was about two feet wide and nearly the same color as the
  cream-colored floor. No cone or sign marked it. The client admits that she was reading a
  shopping list on her phone as she walked and did not look at the floor.


  The store's video shows an unidentified customer knocking a carton out of a freezer at 3:35
  p.m. The carton split and slid under the edge of a display, and its contents then melted and
  spread. Liquid is visible in the aisle on the video from 4:05 p.m. onward. No employee appears
  in the aisle between 3:35 p.m. and the fall, and no one reported the spill.


  The store's written policy requires an employee to inspect every aisle each half hour. The
  inspection log for that day has an entry for 3:30 p.m. and no other until 5:00 p.m. The
  manager has said that two employees had called in sick. A customer who helped the client says
  that the puddle was sticky at the edges and had several cart tracks through it.


  The store's insurer denies liability. It says that the store did not cause the spill or know
  about it, and that the client would have seen it if she had been watching where she was going.
  The store has since repainted its parking lot and changed its weekend hours.
authorities:
  - title: Tamarack Code §§ 16-120 and 16-140 (fictional)
    text: >-
      Section 16-120. A business is liable to a customer injured by a substance on its floor if
      it had actual or constructive notice of the substance and failed to use reasonable care to
      remove it or warn of it. A business has constructive notice when the substance was present
      long enough that reasonable inspection would have revealed it.


      Section 16-140. A claimant's damages are reduced in proportion to the claimant's share of
      the fault. A claimant whose share is 50 percent or more recovers nothing.
  - title: Customer v. Fairway Foods (fictional Tamarack Supreme Court 2017)
    text: >-
      A customer slipped on syrup that had been on the floor for 40 minutes. We reinstate her
      verdict. The age of a spill may be shown by direct evidence or by its condition, such as
      drying or tracks. A store's own inspection policy does not fix the standard of care, but
      it is evidence of what is reasonable. The customer's failure to look down did not bar her
      claim. Shoppers are expected to look at merchandise, and inattention is a matter of
      comparative fault for the jury.
  - title: Patron v. Quickstop Pantry (fictional Tamarack Court of Appeals 2020)
    text: >-
      A patron slipped on clean, clear water. She had no evidence of when it was spilled, and an
      employee had found the floor dry ten minutes earlier. Because a jury could not find
      constructive notice on these facts, we affirm summary judgment for the store.
modelAnswer: >-
  MEMORANDUM


  To: Supervising attorney


  From: Paralegal


  Date: February 9, 2026


  Re: Shopper's claim against Greenbasket Market


  QUESTIONS PRESENTED


  Did the store have notice of a spill that was visible for 45 minutes in an aisle that it did
  not inspect? How will the client's use of her phone affect her recovery?


  BRIEF ANSWERS


  The store probably had constructive notice. The client's inattention will probably reduce her
  damages, but it will bar recovery only if a jury assigns her at least half of the fault.


  FACTS


  On November 8, 2025, a customer knocked a carton of ice cream out of a freezer at 3:35 p.m.,
  and the carton split and slid under a display. Video shows liquid in the aisle from 4:05 p.m.
  At 4:50 p.m., while reading a list on her phone, the client slipped in the liquid and broke
  her hip. The unmarked puddle nearly matched the floor, had sticky edges and showed cart
  tracks. Store policy required an inspection every half hour, but none was logged between 3:30
  and 5:00 p.m.


  DISCUSSION


  A business is liable for a substance on its floor if it had actual or constructive notice and
  did not use reasonable care. Tamarack Code § 16-120. Nothing shows that an employee saw the
  spill or was told of it, so the client must rely on constructive notice. Such notice exists
  when the substance was present long enough for reasonable inspection to reveal it.


  Customer v. Fairway Foods upheld a verdict involving a 40-minute spill. It allows proof of age
  by direct evidence or by the spill's condition, and it treats a store's policy as evidence of
  what is reasonable. Here the carton fell 75 minutes before the accident. The store may answer
  that the carton was hidden, but the liquid was visible for 45 minutes. The sticky edges and
  tracks confirm its age. The store apparently skipped its 4:00 and 4:30 inspections, and the
  second would probably have revealed the puddle. It neither cleaned the floor nor gave a
  warning.


  Patron v. Quickstop Pantry found no notice where the spill's age was unknown and the floor had
  been dry ten minutes earlier. Here the store's own video shows the spill's age, and the last
  logged inspection was 80 minutes before the fall.


  The client's own fault reduces her damages proportionally and bars them at 50 percent or more.
  § 16-140. Under Fairway Foods, failing to look down is a question for the jury, not an
  automatic bar. The store will argue that reading a phone is less excusable than looking at
  merchandise, and a jury may agree. The puddle blended with the floor, however, so an attentive
  shopper might also have missed it. Her share will probably be less than half. At 25 percent,
  she would recover $60,000 of her $80,000 in damages. At 50 percent, she would recover nothing.


  CONCLUSION


  The client can probably prove constructive notice and recover a reduced award. I recommend
  that we ask the store to preserve the video and log and that we take the witness's statement.
rubric:
  analysis:
    - >-
      Rules out actual notice and bases constructive notice on the 45 minutes of visible liquid
      and the puddle's condition.
    - >-
      Treats the missed inspections as evidence under Fairway Foods and distinguishes Quickstop
      Pantry.
    - >-
      Weighs the client's use of her phone against the puddle's color, and treats her
      inattention as comparative fault for the jury.
    - Calculates a recovery of $60,000 at 25 percent fault and nothing at 50 percent.
  organization:
    - A heading names the recipient, the writer and the subject.
    - >-
      The question and a brief answer come before the discussion, and a conclusion closes it.
    - Each rule is stated, with its source, before it is applied to the facts.
    - The store's notice is discussed before, and apart from, the client's fault.
  grammar:
    - >-
      Apart from headings and a short yes or no, there is no fragment, run-on or comma splice.
    - Subjects and verbs agree, and each pronoun has one clear antecedent.
    - Past events are in the past tense, and rules now in force are in the present tense.
    - A careful proofreading finds no more than two errors of spelling or punctuation.
  concision:
    - The response is no longer than 700 words.
    - >-
      No sentence runs past 40 words, and none uses filler such as "it should be noted that."
    - The birthday party, the rewards program and the parking lot are left out.
    - >-
      The cases are reduced to their rules and key facts, with no quotation longer than one
      sentence.
