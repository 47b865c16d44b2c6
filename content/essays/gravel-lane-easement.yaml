id: gravel-lane-easement
areaId: real-estate
title: A locked gate on a gravel lane
order: 7
isPremium: true
timeLimitMin: 90
task: >-
  The firm represents Hilltop Orchard. Write an office memorandum on whether it has a
  prescriptive easement over the gravel lane and, if so, whether the easement would cover the
  visitors to its planned event barn. Address the neighbor's arguments. Do not discuss other
  kinds of easement.


  The State of Tamarack and its authorities are fictional. Use only the materials provided, and
  write no more than 700 words.
facts: >-
  Today is June 15, 2026. Hilltop Orchard grows apples on 60 acres in Tamarack. It has a steep
  driveway to a county road on the north. On the south, a gravel lane runs from the orchard
  across land owned by Willow Creek Ranch to a state highway. No deed mentions the lane.


  The orchard's previous owner began driving fruit trucks over the lane in April 2008. He used
  it several times a week from April through November of every year, in daylight and in full
  view of the ranch house. He did not use it in winter, when the orchard was closed. He never
  asked permission, and he regraded the lane each spring at his own expense. The ranch has not
  used the lane itself since before 2008.


  In April 2017, he sold the orchard to our client by deed. He pointed out the lane and said,
  "That's your way to the highway." He has retired to a nearby town, where he restores boats,
  and is willing to testify. The client took over at once and has used and maintained the lane
  in the same way, making about six truck trips a week in season.


  The ranch has had the same owner throughout. It said nothing about the lane until August 4,
  2025, when it sent the client a letter stating, "You have our permission to use the lane for
  now." The client did not answer and kept driving. On June 1, 2026, the ranch locked a gate
  across the lane. It argues that the client has owned the orchard for only nine years, that the
  use was seasonal, that the letter made the use permissive and that the orchard has another way
  out.


  The client plans to open a wedding barn next year. It would like about 150 guests' cars to use
  the lane on each event night.
authorities:
  - title: Tamarack Code § 31-502, Prescriptive easements (fictional)
    text: >-
      (a) A person acquires an easement by using another's land openly, adversely and
      continuously for 15 years. The easement vests when that period is complete.


      (b) Successive periods of use may be added together if the benefited land passed directly
      from one user to the next by deed, will or inheritance.
  - title: Clearwater Camp v. Timberline Holdings (fictional Tamarack Supreme Court 2012)
    text: >-
      A summer camp used a neighbor's trail each June through August for 20 years. We hold that
      it acquired an easement. Use is continuous if it is as regular as the nature of the
      benefited land calls for. Open use without a request for permission is presumed adverse,
      and the owner's silence is not permission. Permission given before the period is complete
      ends the adverse use, but permission given afterward does not affect a vested easement.
      The claimant need not show that the route is its only access.
  - title: Meadow Farm v. Granite Aggregates (fictional Tamarack Court of Appeals 2018)
    text: >-
      The holder of a prescriptive easement for occasional farm vehicles opened a quarry and
      began sending 40 trucks a day over the road. We affirm an injunction against the quarry
      traffic. The use that created a prescriptive easement fixes its scope. A modest increase
      in the same kind of use is allowed, but a new kind of use that substantially increases the
      burden is not. The original easement survives for its original purpose.
modelAnswer: >-
  MEMORANDUM


  To: Supervising attorney


  From: Paralegal


  Date: June 15, 2026


  Re: Hilltop Orchard's use of the gravel lane


  QUESTIONS PRESENTED


  Did two successive owners' seasonal use of a neighbor's lane since 2008 create a prescriptive
  easement? If so, may wedding guests use the lane?


  BRIEF ANSWERS


  Probably yes. An easement for orchard traffic vested in April 2023. It probably does not
  extend to wedding guests.


  FACTS


  The orchard's previous owner began driving fruit trucks over Willow Creek Ranch's lane in
  April 2008, without asking permission. He used it several times a week from April through
  November and maintained it. He deeded the orchard to our client in April 2017, and the client
  continued the same use. The ranch first offered permission on August 4, 2025, and locked a
  gate across the lane on June 1, 2026. The client now plans events that would each bring about
  150 cars.


  DISCUSSION


  An easement vests after 15 years of open, adverse and continuous use. Tamarack Code §
  31-502(a). The use here was open because the trucks passed in daylight within view of the
  ranch house.


  The use was also adverse. Under Clearwater Camp v. Timberline Holdings, open use without a
  request for permission is presumed adverse, and silence is not permission. The previous owner
  never asked, the client carried on in the same way, and the ranch said nothing for 17 years.


  The use was continuous despite the winter breaks. Clearwater requires only the regularity that
  the benefited land calls for, and it accepted a camp's three-month season. The orchard used
  the lane throughout each eight-month season.


  The 15-year period is complete. Successive uses may be added together when the land passes
  directly by deed. § 31-502(b). The client's nine years would not suffice alone, but they may
  be added to the previous owner's nine. Fifteen years from April 2008 ended in April 2023.


  The ranch's other arguments should fail. Clearwater holds that permission given after vesting
  has no effect and that a claimant need not lack other access. The ranch's letter came more
  than two years too late, and the north driveway is irrelevant.


  The wedding traffic is a different matter. Under Meadow Farm v. Granite Aggregates, the
  original use fixes an easement's scope, and a new kind of use that substantially increases the
  burden is barred. The client could argue that occasional events are lighter than the daily
  quarry traffic in that case. Still, 150 guests' cars in one night differ in both kind and
  number from about six daytime truck trips a week. A court would probably enjoin that traffic,
  although the easement would survive for orchard use.


  CONCLUSION


  The client probably holds an easement for orchard traffic, which the gate obstructs. I
  recommend that we obtain the previous owner's affidavit and prepare a demand that the gate be
  unlocked. For wedding guests, the client would need to use its own driveway or negotiate a
  written easement.
rubric:
  analysis:
    - >-
      Finds the use open and adverse, and uses Clearwater to show that seasonal use was
      continuous.
    - >-
      Adds the two owners' periods under § 31-502(b) and dates the easement from April 2023.
    - Explains that neither the 2025 letter nor the north driveway defeats the easement.
    - >-
      Applies Meadow Farm to conclude that wedding traffic probably exceeds the easement's
      scope.
  organization:
    - A heading names the recipient, the writer and the subject.
    - >-
      The question and a brief answer come before the discussion, and a conclusion closes it.
    - Each rule is stated, with its source, before it is applied to the facts.
    - Whether the easement exists is settled before its scope is discussed.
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
    - The orchard's acreage and the previous owner's hobby are left out.
    - >-
      The cases are reduced to their rules and key facts, with no quotation longer than one
      sentence.
