id: llc-member-liability
areaId: business-organizations
title: Reaching the owner of an empty LLC
order: 11
isPremium: true
timeLimitMin: 90
task: >-
  The firm represents Northfield Lumber. Write an office memorandum on whether it can hold the
  sole member of Trueline Decks LLC personally liable for the company's debt. Consider both his
  signature on the credit agreement and piercing the company's veil.


  The State of Tamarack and its authorities are fictional. Use only the materials provided, and
  write no more than 700 words.
facts: >-
  Today is July 13, 2026. Trueline Decks LLC is a Tamarack limited liability company that built
  residential decks. It was properly formed in 2021 and has one member, who also manages it. The
  company has never held a meeting or kept minutes. Its logo is a green carpenter's level.


  In 2023, the company opened an account with our client, Northfield Lumber, a family business
  with three yards. The credit agreement names Trueline Decks LLC as the buyer. The member
  signed beneath the company's name and wrote "Manager" after his signature. Northfield did not
  ask for a personal guaranty. The company paid its bills on time through 2025.


  In February and March 2026, the company bought $64,000 of lumber on credit. It has paid
  nothing for that lumber. Northfield obtained a judgment against the company for that amount on
  June 8, but the company's bank account held only $212, and it has no other assets.


  Records produced after the judgment show that the member had no personal checking account.
  Since 2024, he has paid his home mortgage, groceries and vacations directly from the company's
  account. None of the payments was recorded as salary, a distribution or a loan.


  On April 6, 2026, Northfield sent a written demand for payment. The company's account then
  held $71,000, mostly from customers whose decks were built with Northfield's lumber, and
  Northfield was its only creditor. On April 9, the member withdrew $70,000 and bought a boat
  titled in his own name. That day he wrote to his bookkeeper, "Let them sue the LLC. There
  won't be anything in it." The company stopped doing business in May.


  The member's attorney says that the business simply failed in a slow season and that
  Northfield took the risk by not asking for a guaranty.
authorities:
  - title: Tamarack Code § 22-304, Liability of members (fictional)
    text: >-
      (a) A debt of a limited liability company is solely the company's. A member is not liable
      for it merely by being a member or manager, or by signing a contract in a disclosed
      representative capacity.


      (b) A failure to hold meetings or keep minutes is not a ground for imposing liability on a
      member.


      (c) This section does not limit a member's liability on a personal guaranty or a court's
      power to pierce the company's veil.
  - title: Atlas Paper v. Inkwell Press LLC (fictional Tamarack Supreme Court 2016)
    text: >-
      To pierce the veil, a creditor must prove that (1) the member so disregarded the company's
      separate finances that it was his alter ego, (2) he used the company to commit a fraud or
      injustice and (3) that conduct caused the creditor's loss. Inkwell's member routinely paid
      household bills from its account and, after being sued, transferred its presses to himself
      for nothing. He is liable. A creditor that takes no guaranty accepts the risk of honest
      failure, not the risk that the owner will strip the company.
  - title: Harvest Produce v. Corner Bistro LLC (fictional Tamarack Court of Appeals 2020)
    text: >-
      A restaurant failed after road construction drove its customers away. Its member had twice
      charged personal meals to the company, but she recorded and repaid both charges and took
      nothing as the business declined. We refuse to pierce the veil. The remedy is exceptional,
      and an unpaid debt is not by itself an injustice.
modelAnswer: >-
  MEMORANDUM


  To: Supervising attorney


  From: Paralegal


  Date: July 13, 2026


  Re: Northfield Lumber's claim against the member of Trueline Decks LLC


  QUESTION PRESENTED


  Is an LLC's sole member personally liable for its debt when he signed only as manager, paid
  personal expenses from its account and nearly emptied the account after the creditor demanded
  payment?


  BRIEF ANSWER


  Probably yes. His signature does not bind him personally, but a court will probably pierce the
  company's veil.


  FACTS


  Northfield holds an unpaid $64,000 judgment against Trueline Decks LLC for lumber sold in
  early 2026. The member signed the credit agreement as manager and gave no guaranty. Since
  2024, he has paid personal expenses from the company's account without recording their nature.
  Northfield demanded payment on April 6, 2026, when the account held $71,000. Three days later,
  he withdrew $70,000 to buy himself a boat. After the judgment, the account held only $212.


  DISCUSSION


  The signature creates no personal liability. A member is not liable for signing in a disclosed
  representative capacity. Tamarack Code § 22-304(a). The agreement names the company as buyer,
  and the member signed beneath its name as "Manager."


  Northfield must therefore pierce the veil. Atlas Paper v. Inkwell Press LLC requires proof
  that the company was the member's alter ego, that he used it to commit a fraud or injustice
  and that his conduct caused the loss. The lack of meetings and minutes cannot support the
  claim. § 22-304(b).


  First, the company was probably his alter ego. Like the member in Atlas, he routinely paid
  household bills from its account. He did not even have a checking account of his own. Harvest
  Produce v. Corner Bistro LLC refused to pierce the veil, but it involved only two personal
  charges, both recorded and repaid.


  Second, he used the company to commit an injustice. An unpaid debt alone is insufficient under
  Harvest Produce, but taking company assets to defeat a creditor sufficed in Atlas. The member
  took nearly all of the company's cash three days after the demand. His message to the
  bookkeeper that day shows his purpose: "Let them sue the LLC. There won't be anything in it."
  The message also undercuts his claim that a slow season was to blame.


  Third, the withdrawal caused the loss. Northfield was the only creditor, and the $71,000 in
  the account would have paid its $64,000 claim in full.


  The member will argue that Northfield accepted the risk by taking no guaranty. Atlas rejects
  that argument: such a creditor accepts the risk of honest failure, not the risk that the owner
  will strip the company.


  CONCLUSION


  Although piercing the veil is exceptional, Northfield can probably prove all three elements
  and hold the member liable for $64,000. I recommend that we obtain the boat's title record,
  interview the bookkeeper and prepare a complaint against the member.
rubric:
  analysis:
    - >-
      Concludes that signing as manager created no personal liability, and does not rely on the
      lack of meetings or minutes.
    - Bases alter ego on the routine personal spending and distinguishes Harvest Produce.
    - >-
      Uses the timing of the withdrawal and the message to show injustice, and the $71,000
      balance to show causation.
    - >-
      Answers the no-guaranty argument with Atlas and concludes that the member is probably
      liable.
  organization:
    - A heading names the recipient, the writer and the subject.
    - >-
      The question and a brief answer come before the discussion, and a conclusion closes it.
    - Each rule is stated, with its source, before it is applied to the facts.
    - The three Atlas elements are discussed one at a time.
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
    - The logo and the description of Northfield's business are left out.
    - The signature issue takes no more than one short paragraph.
