id: noncompete-case-summary
areaId: legal-research
title: Summarizing a noncompete decision
order: 12
isPremium: true
timeLimitMin: 60
task: >-
  Write a case summary of Brightwater Pools v. Service Technician for your supervising attorney.
  Cover the facts, procedural history, issue, holding, reasoning and disposition, and note any
  dictum or separate opinion. End with a short section on what the decision means for the client
  and whether the attorney can still rely on Keystone Alarm.


  The State of Tamarack and its authorities are fictional. Use only the materials provided, and
  write no more than 700 words.
facts: >-
  Today is September 14, 2026. The firm represents Evergreen Pest Control, which has 35
  employees and serves three Tamarack counties. The company recently moved to a larger building
  and replaced its vans.


  Evergreen hired a route supervisor in 2019 as an at-will employee. Nothing was said then about
  competition. On March 3, 2025, Evergreen asked all six of its supervisors to sign an agreement
  not to work for a competitor in those three counties for one year after leaving. The owner
  told them that anyone who refused would be let go. The route supervisor signed that day. His
  pay, title, duties and access to customer information stayed the same, and the agreement did
  not promise him employment for any length of time.


  In December 2025, he received a $500 holiday bonus. Every Evergreen employee has received the
  same bonus each December since 2015, whether or not the employee signed an agreement. The
  agreement does not mention it.


  The route supervisor resigned on August 3, 2026, 17 months after signing, and went to work for
  a competitor in the same county. He returned his uniform and keys. Evergreen has no evidence
  that he took any records or has used confidential information. Its owner, who considered him a
  friend and attended his wedding, wants an injunction.


  Your supervising attorney has a research file from 2020 that relies on Keystone Alarm v.
  Installer. A citator now shows negative treatment of that case in Brightwater Pools v. Service
  Technician. The attorney has not read Brightwater and will meet Evergreen's owner tomorrow
  morning. She wants a summary that she can read in five minutes.
authorities:
  - title: Brightwater Pools v. Service Technician (fictional Tamarack Supreme Court 2024)
    text: >-
      Brightwater Pools hired the defendant as an at-will technician in 2016. In 2020, it
      required him, on pain of dismissal, to sign a covenant not to compete within 25 miles for
      one year after leaving. He received no raise or other benefit. Two years later he resigned
      and joined a nearby rival. Brightwater, which is known for its radio advertisements, sued
      for an injunction. The trial court granted one, and the Court of Appeals affirmed on the
      authority of Keystone Alarm v. Installer. We granted review.


      Tamarack Code § 19-808 requires that a covenant signed after employment begins be
      supported by "new consideration." Brightwater says that it supplied this by keeping the
      technician on. We disagree. An at-will employer may dismiss the employee a day after he
      signs, so it gives up nothing. And because continued employment accompanies every such
      covenant, treating it as sufficient would leave the word "new" with no work to do.


      We hold that continued at-will employment, however long it lasts, is not new
      consideration. The employee must receive a benefit to which he was not already entitled,
      such as a raise, bonus or promotion, given in exchange for the covenant. Keystone Alarm is
      overruled. Our holding applies to all covenants, whenever signed. We do not reach the
      technician's argument that 25 miles is unreasonable. Although the question is not before
      us, we observe that a promise of employment for a fixed term might be sufficient.


      The judgment is reversed, and the case is remanded with instructions to dissolve the
      injunction.


      One justice, dissenting: The technician in fact received two more years of wages. I would
      hold that employment that continues for a substantial time is new consideration.
  - title: Tamarack Code § 19-808, Covenants not to compete (fictional)
    text: >-
      A covenant not to compete is enforceable only if it is reasonable in duration and area. A
      covenant signed after employment begins must also be supported by new consideration.
  - title: Keystone Alarm v. Installer (fictional Tamarack Court of Appeals 2011)
    text: >-
      An at-will installer signed a covenant three years after he was hired and stayed for 14
      more months. We enforce the covenant. Continued employment for at least a year is new
      consideration under section 19-808.
modelAnswer: >-
  CASE SUMMARY


  Brightwater Pools v. Service Technician (Tamarack Supreme Court 2024)


  FACTS


  Four years after hiring an at-will technician, Brightwater Pools required him to sign a
  covenant not to compete or be dismissed. The covenant barred competition within 25 miles for
  one year. He received no raise or other benefit. He resigned two years later and joined a
  nearby rival.


  PROCEDURAL HISTORY


  Brightwater sued, and the trial court granted an injunction. The Court of Appeals affirmed,
  relying on Keystone Alarm v. Installer. The Supreme Court granted review.


  ISSUE


  Is continued at-will employment "new consideration" under Tamarack Code § 19-808 for a
  covenant not to compete that an employee signs after being hired?


  HOLDING


  No. Continued at-will employment is insufficient, however long it lasts. The employee must
  receive, in exchange for the covenant, a benefit to which he was not already entitled. The
  court overruled Keystone Alarm and applied its holding to all covenants, whenever signed.


  REASONING


  The court gave two reasons. First, an at-will employer gives up nothing by keeping an
  employee, because it remains free to dismiss him the next day. Second, continued employment
  accompanies every covenant signed after hiring, so accepting it would make the statute's word
  "new" meaningless. The court did not decide whether the 25-mile limit was reasonable.


  DISPOSITION


  The court reversed and remanded with instructions to dissolve the injunction.


  DICTUM AND DISSENT


  The court remarked that a promise of employment for a fixed term might suffice. That remark is
  dictum, because no such promise was before the court. One dissenting justice would have
  accepted employment that continues for a substantial time. Neither statement is binding.


  SIGNIFICANCE FOR EVERGREEN


  Evergreen probably cannot enforce its agreement. Like the technician, the route supervisor was
  an at-will employee who signed years after being hired and under threat of dismissal. His pay,
  title and duties did not change, and he was promised no fixed term. His 17 further months of
  employment would have satisfied Keystone Alarm, which required only a year. We can no longer
  rely on that case, however, because the state's highest court has overruled it.


  Evergreen may point to the $500 bonus paid in December 2025, since Brightwater lists a bonus
  as a possible benefit. That argument will probably fail. Every employee has received the same
  bonus since 2015, whether or not the employee signed, and the agreement does not mention it.
  It was therefore not given in exchange for the covenant. Without new consideration, the
  agreement is unenforceable under section 19-808 even if its duration and area are reasonable.
  A court would probably deny an injunction.


  The other five supervisors were asked to sign the same agreement. You may wish to ask tomorrow
  whether they signed it and whether they received anything in return.
rubric:
  analysis:
    - >-
      States the holding that continued at-will employment is not new consideration, and gives
      both of the court's reasons.
    - >-
      Reports the lower courts' rulings and the reversal accurately, and says that Keystone
      Alarm is overruled.
    - >-
      Identifies the fixed-term remark as dictum and does not present it or the dissent as
      binding.
    - >-
      Concludes that Evergreen's agreement is probably unenforceable, because neither the 17
      months nor the holiday bonus is new consideration.
  organization:
    - The summary opens with the case name, the court and the year.
    - Facts, procedural history, issue, holding and reasoning each have a heading.
    - The disposition is stated separately from the holding.
    - The client's facts appear in their own section, apart from the facts of the case.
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
    - The radio advertisements, the new vans and the wedding are left out.
    - The opinion is paraphrased, with no quotation longer than one sentence.
