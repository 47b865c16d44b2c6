id: parent-relocation-letter
areaId: family-law
title: A letter to a parent who plans to move
order: 9
isPremium: true
timeLimitMin: 60
task: >-
  Draft a letter to the client for your supervising attorney's signature. Explain in plain
  language whether she may move with her child, what notice she must give and when, and how a
  court is likely to view the move. The attorney wants to prepare the notice for her and to meet
  her next week.


  The State of Tamarack and its authorities are fictional. Use only the materials provided, and
  write no more than 700 words.
facts: >-
  Today is May 4, 2026. The client and her former husband were divorced in Tamarack in 2022.
  Their daughter is now nine. Under the custody order, the daughter lives mainly with the client
  and spends alternate weekends and every Wednesday evening with her father. He rarely misses a
  visit and coaches her soccer team. He is two months behind on child support.


  The client is a nurse who earns $68,000 a year. She has been offered a job as a nurse manager
  at $92,000 in Port Ellery, a Tamarack city 180 miles from her home. She applied for three
  similar jobs near home and received no offer. Her parents live in Port Ellery and could care
  for the daughter after school. The schools in the two places are of similar quality. The
  client wants to move on August 14, 2026, before the school year begins. She has seen a house
  there with a large garden, but has signed nothing.


  On April 27, she sent the father a text message: "We might be moving this summer." He replied,
  "I will never agree to that." She has told him nothing more. She is willing to offer him
  alternate weekends with the driving shared, six weeks each summer and regular video calls.


  The client believes that she needs no one's permission, because she is the main custodial
  parent and is staying in the state. She also asks whether she may stop the father's visits
  until he catches up on support. She mentions that he has bought a new motorcycle and that she
  has never liked his sister. The daughter has not been told about the move.
authorities:
  - title: Tamarack Family Code §§ 340 and 352 (fictional)
    text: >-
      Section 340. (a) A parent who intends to move a child's main home more than 100 miles,
      within or outside the state, must send the other parent notice by certified mail at least
      60 days before the move. The notice must give the date, the destination, the reasons and a
      proposed parenting schedule.


      (b) The other parent may file an objection within 30 days after receiving the notice. If
      none is filed, the move may proceed. If one is filed, the child may not be moved until the
      court approves.


      (c) The moving parent must prove that the move is made in good faith and is in the child's
      best interests. The court must consider the benefits to the child, the child's
      relationship with each parent and whether a new schedule can preserve those relationships.


      Section 352. A parent may not withhold parenting time because support is unpaid. Unpaid
      support may be collected by a motion to enforce.
  - title: >-
      In re Marriage of an Engineer and a Chef (fictional Tamarack Supreme Court 2019)
    text: >-
      We approve a mother's move of 200 miles for a substantial raise and help from relatives.
      She had looked for work locally, and she offered long summer visits and shared travel. The
      loss of a midweek visit weighs against a move but is not decisive. We caution that a
      parent who moves without notice or obstructs visits gives strong evidence of bad faith and
      risks a change of custody.
modelAnswer: >-
  May 4, 2026


  Re: Your proposed move to Port Ellery


  Dear Client:


  You asked whether you may move to Port Ellery with your daughter. You must first give her
  father formal notice, and if he files an objection, you will need a judge's approval. I think
  that you have a good chance of getting approval, but I cannot guarantee it.


  Tamarack's notice law covers any move of more than 100 miles, even within the state and even
  by the parent with whom the child mainly lives. Your move would be 180 miles. The notice must
  go by certified mail at least 60 days beforehand, so a move on August 14 requires mailing by
  June 15, 2026. It must give the date, the destination, your reasons and a proposed parenting
  schedule. Your April 27 text message does not meet those requirements.


  Your daughter's father will have 30 days after receiving the notice to file an objection with
  the court. His reply to your text is not such an objection, but it suggests that he will file
  one. If he does, your daughter may not move until the judge approves. We should therefore send
  the notice well before June 15 to leave time for a hearing. If he files nothing within the 30
  days, you may move as planned.


  You would have to prove that you are moving for honest reasons and that the move is best for
  your daughter. Several facts help you. The job pays $24,000 more a year, you tried to find
  similar work nearby, and your parents can provide after-school care. You are also willing to
  offer alternate weekends, shared driving, six summer weeks and video calls, which would help
  preserve your daughter's relationship with her father. Our state's highest court approved a
  similar move on similar facts.


  The main difficulty is that your daughter's father is closely involved in her life. The move
  would end their Wednesday evenings and probably his coaching, and the judge will weigh that
  loss. Losing a midweek visit does not by itself decide the case, however.


  You also asked about stopping visits until your former husband pays the overdue support.
  Please do not. The law does not allow it, and blocking visits or moving without notice could
  persuade the judge that your reasons are not honest. You could even lose custody. We can
  instead ask the court to enforce the support order.


  Please call our office to arrange a meeting next week, so that we can prepare the notice for
  you. Bring the job offer, your three local applications, the text messages and your record of
  support payments. Until we know whether the move may proceed, keep to the current schedule and
  speak with me before you commit to a house or a starting date.


  Sincerely,


  [Signature of supervising attorney]
rubric:
  analysis:
    - >-
      Explains that the law covers this 180-mile move within the state and that the text message
      was not notice.
    - >-
      Gives June 15, 2026, as the last day to mail notice, and explains the 30-day objection
      period and its effect.
    - >-
      Weighs the raise, the family help and the proposed schedule against the father's
      involvement, without promising a result.
    - >-
      Warns the client not to withhold visits and offers a motion to enforce support instead.
  organization:
    - >-
      The letter has a subject line, a salutation and a closing left for the attorney's
      signature.
    - The first paragraph gives the client the answer.
    - The letter ends by telling the client what to do next.
    - Notice, the court's decision and unpaid support are covered in separate paragraphs.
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
    - The motorcycle, the father's sister and the garden are left out.
    - The law is paraphrased in everyday words, with no unexplained legal term.
