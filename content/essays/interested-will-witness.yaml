id: interested-will-witness
areaId: probate
title: A beneficiary who witnessed the will
order: 8
isPremium: true
timeLimitMin: 75
task: >-
  The firm represents the personal representative of an estate. Write an office memorandum on
  whether the will was validly executed, whether the handwritten change is effective and how the
  estate should be distributed. Give a dollar amount for each beneficiary. Capacity and undue
  influence are not in question.


  The State of Tamarack and its authorities are fictional. Use only the materials provided, and
  write no more than 700 words.
facts: >-
  Today is April 20, 2026. The testator, a retired school librarian, died in Tamarack on
  February 3, 2026, at the age of 84. Her husband had died years earlier. She had two children,
  a son and a daughter, and both survived her. After debts and expenses, her estate is $360,000
  in cash.


  Her only will is typed and dated June 10, 2021. It gives $30,000 to her niece, $20,000 to the
  Riverbend Animal Shelter and the rest to her son and daughter in equal shares. It names her
  bank as personal representative. She prepared the will herself on a library computer and
  printed it on blue paper.


  The testator signed the will alone in her kitchen on the morning of June 10. That afternoon,
  her niece and a neighbor visited together. She showed them the document, pointed to her
  signature and said, "This is my will, and that is my signature. Please witness it." Both
  signed at the table while she watched. No one else signed, and the will was not notarized. The
  neighbor receives nothing under the will and remembers the visit clearly.


  The will was found in the testator's desk. In the gift to the shelter, "$20,000" has been
  crossed out with a single line and remains legible. Above it, in the testator's handwriting,
  are the words "$50,000, they need it more than ever," with her initials and the date December
  1, 2024. No one witnessed the change. She had adopted two cats from the shelter that fall.


  The son says that the entire will is invalid because the witnesses did not see his mother sign
  and because one of them is a beneficiary. The niece expects $30,000. The shelter claims
  $50,000, while the daughter says that crossing out the figure left the shelter with nothing.
authorities:
  - title: Tamarack Probate Code §§ 110, 112, 118 and 201 (fictional)
    text: >-
      Section 110. A will, or a change that adds to a gift, must be in writing, signed by the
      testator and signed by two witnesses who saw the testator sign or heard the testator
      acknowledge the signature. Notarization is not required. Unwitnessed handwritten wills and
      additions are not valid.


      Section 112. A will is not invalid because a witness is a beneficiary. Unless two other,
      disinterested witnesses signed, however, that witness may take no more than he or she
      would have inherited without a will. The excess passes with the residue.


      Section 118. A testator may revoke all or part of a will by crossing it out with the
      intent to revoke.


      Section 201. If a person dies without a will and without a spouse, the surviving children
      inherit the whole estate in equal shares.
  - title: In re Estate of a Beekeeper (fictional Tamarack Supreme Court 2013)
    text: >-
      The testator crossed out a $5,000 gift and wrote in $15,000 without witnesses. The new
      gift fails. We hold, however, that the original gift stands. When a revocation depends on
      a replacement that proves invalid, we disregard the revocation if the testator would have
      preferred the original gift to none and its terms can still be proved. An attempted
      increase is strong evidence of that preference.
  - title: In re Estate of a Ferry Captain (fictional Tamarack Court of Appeals 2017)
    text: >-
      After a quarrel with his nephew, the testator crossed out the nephew's gift and wrote
      nothing in its place. The gift was revoked under section 118, which requires no witnesses.
modelAnswer: >-
  MEMORANDUM


  To: Supervising attorney


  From: Paralegal


  Date: April 20, 2026


  Re: Validity of the 2021 will and distribution of the estate


  QUESTIONS PRESENTED


  Is a will valid when the testator acknowledged her signature to two witnesses, one of them a
  beneficiary? What is the effect of her unwitnessed attempt to increase a gift, and who takes
  the estate?


  BRIEF ANSWERS


  The will is valid, but the niece loses her gift because she was a necessary witness. The
  increase fails, and the shelter probably keeps its original $20,000. The son and daughter each
  take $170,000.


  FACTS


  The testator died a widow on February 3, 2026, leaving two children and a net estate of
  $360,000. Her will gives $30,000 to her niece, $20,000 to Riverbend Animal Shelter and the
  residue equally to her children. She signed it alone on June 10, 2021, and acknowledged her
  signature that day to the niece and a neighbor, who both signed. In a change dated December 1,
  2024, she crossed out the shelter's figure and wrote in $50,000 without witnesses.


  DISCUSSION


  The will was validly executed. Two witnesses must either see the testator sign or hear her
  acknowledge the signature, and no notary is needed. Tamarack Probate Code § 110. The testator
  told both witnesses that the signature was hers, and both signed. A witness's interest does
  not invalidate a will. § 112. Both of the son's objections therefore fail.


  The niece takes nothing. Unless two other, disinterested witnesses signed, a witness may take
  no more than she would have inherited without a will. § 112. The neighbor was the only
  disinterested witness. Without a will, the children would inherit everything. § 201. The
  niece's entire $30,000 thus passes with the residue.


  The shelter cannot take $50,000. A change that adds to a gift requires two witnesses, even
  when it is in the testator's handwriting. § 110. This change had none.


  The shelter probably keeps $20,000. Crossing out a gift can revoke it. § 118. Under In re
  Estate of a Beekeeper, however, a revocation that depends on an invalid replacement is
  disregarded if the testator would have preferred the original gift to none. The original terms
  must also be provable. As in that case, the testator tried to increase the gift, and the old
  figure is still legible. Her note that "they need it more than ever" confirms that she wanted
  the shelter to benefit.


  The daughter may rely on In re Estate of a Ferry Captain, where crossing out revoked a gift.
  That testator had quarreled with the beneficiary and wrote no replacement, so his revocation
  was unconditional.


  CONCLUSION


  The will should be admitted to probate. The shelter should receive $20,000, and the niece
  should receive nothing. The remaining $340,000 is the residue, which gives the son and the
  daughter $170,000 each. I recommend that we obtain the neighbor's affidavit about the signing.
rubric:
  analysis:
    - >-
      Finds the will valid because the testator acknowledged her signature and an interested
      witness does not invalidate it.
    - Reads §§ 112 and 201 together to conclude that the niece takes nothing.
    - >-
      Rejects the $50,000 gift, restores the $20,000 gift under Beekeeper and distinguishes
      Ferry Captain.
    - Distributes $20,000 to the shelter and $170,000 to each child.
  organization:
    - A heading names the recipient, the writer and the subject.
    - >-
      The question and a brief answer come before the discussion, and a conclusion closes it.
    - Each rule is stated, with its source, before it is applied to the facts.
    - The will's validity is settled before the individual gifts are discussed.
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
    - The library computer, the blue paper and the cats are left out.
    - The statutes are paraphrased, with no quotation longer than one sentence.
