id: probate-intestacy
areaId: probate
title: Intestacy and family protections
order: 2
isPremium: true
keyRules:
  - >-
    Probate property that no will disposes of passes to the relatives whom the intestacy statute
    names.
  - >-
    The surviving spouse and descendants take first, then parents, then siblings and more remote
    kin.
  - >-
    An adopted child inherits as a biological child does, but a stepchild ordinarily does not.
  - >-
    In nearly every separate-property state, a surviving spouse may reject the will and take an
    elective share.
  - >-
    A parent may disinherit a child on purpose, but statutes protect a child born after the will
    was made.
items:
  - id: probate-intestacy-intestate
    kind: term
    prompt: Intestate
    answer: Having died without a valid will.
    explanation: A person can also be partly so, when a will fails to dispose of everything.
    authority: Uniform Probate Code § 2-101
  - id: probate-intestacy-heir
    kind: term
    prompt: Heir
    answer: A person entitled by statute to a decedent's property when no will controls.
    explanation: Someone who takes under a will is a devisee or legatee.
    authority: Uniform Probate Code § 1-201
  - id: probate-intestacy-per-stirpes
    kind: term
    prompt: Per stirpes
    answer: >-
      Division by family branch, with a dead taker's share going to that taker's descendants.
    explanation: Cousins can receive unequal amounts under it.
    authority: Law of succession
  - id: probate-intestacy-per-capita
    kind: term
    prompt: Per capita
    answer: Division in equal shares by a head count of the takers.
    explanation: It ignores which branch of the family each person belongs to.
    authority: Law of succession
  - id: probate-intestacy-escheat
    kind: term
    prompt: Escheat
    answer: The passing of property to the state when no one qualifies to inherit it.
    explanation: It is a last resort, reached only after every listed class of relatives fails.
    authority: Uniform Probate Code § 2-105
  - id: probate-intestacy-elective-share
    kind: term
    prompt: Elective share
    answer: >-
      The portion of an estate that a surviving spouse may claim in place of what the will gives.
    explanation: It has largely replaced dower and curtesy.
    authority: Uniform Probate Code § 2-202
  - id: probate-intestacy-pretermitted-child
    kind: term
    prompt: Pretermitted child
    answer: A son or daughter left out of a will, apparently by oversight.
    explanation: Most statutes protect only those born or adopted after the will was signed.
    authority: Uniform Probate Code § 2-302
  - id: probate-intestacy-advancement
    kind: term
    prompt: Advancement
    answer: A lifetime gift that counts against what the recipient would inherit without a will.
    explanation: The calculation that adds it back is called hotchpot.
    authority: Uniform Probate Code § 2-109
  - id: probate-intestacy-collateral-relative
    kind: term
    prompt: Collateral relative
    answer: Blood kin who shares an ancestor with a person but is not in the direct line.
    explanation: Siblings, aunts and cousins qualify, while parents and grandchildren are lineal.
    authority: Law of succession
  - id: probate-intestacy-family-allowance
    kind: term
    prompt: Family allowance
    answer: >-
      Money paid from an estate to support a spouse and dependent children during administration.
    explanation: It is paid ahead of general creditors.
    authority: Uniform Probate Code § 2-404
  - id: probate-intestacy-half-siblings
    kind: tf
    prompt: >-
      Under the Uniform Probate Code, a half sister inherits the same share that a full sister
      would.
    answer: true
    explanation: >-
      The Code treats relatives of the half blood like those of the whole blood. A few states
      give them less.
    authority: Uniform Probate Code § 2-107
  - id: probate-intestacy-state-takes-all
    kind: tf
    prompt: >-
      When a person dies without a will, the state takes a fixed share before relatives inherit.
    answer: false
    explanation: >-
      The statute distributes the net estate among the spouse and relatives. The state takes only
      if there is no qualifying taker.
    authority: Uniform Probate Code §§ 2-101, 2-105
  - id: probate-intestacy-born-after-death
    kind: tf
    prompt: >-
      A child conceived before a parent's death and born afterward can inherit from that parent.
    answer: true
    explanation: >-
      A child in gestation is treated as living at the parent's death. The Uniform Probate Code
      requires the child to live 120 hours after birth.
    authority: Law of succession, majority rule
  - id: probate-intestacy-token-gift
    kind: tf
    prompt: >-
      In most states, a parent must leave an adult child at least one dollar in order to disinherit
      the child.
    answer: false
    explanation: >-
      No token gift is needed. Naming the child and stating the intent to leave nothing is enough
      to show that the omission was deliberate.
    authority: Law of succession, majority rule
  - id: probate-intestacy-unmarried-parents
    kind: tf
    prompt: >-
      A child born outside marriage can inherit from the father by intestacy once paternity is
      established.
    answer: true
    explanation: A state may regulate proof of paternity but may not bar such children altogether.
    authority: Trimble v. Gordon, 430 U.S. 762 (1977)
  - id: probate-intestacy-spouse-and-joint-children
    kind: mcq
    prompt: >-
      A man dies intestate, survived by his wife and their two children. Neither spouse has other
      children. Under the Uniform Probate Code, what does the wife take?
    options:
      - One-half of the intestate estate
      - A life estate in the intestate estate
      - One-third of the intestate estate
      - The entire intestate estate
    answer: The entire intestate estate
    explanation: >-
      The spouse takes everything when all of both spouses' descendants are their joint descendants.
      Many non-Code states give the spouse only a half or a third.
    authority: Uniform Probate Code § 2-102
  - id: probate-intestacy-child-and-parent
    kind: mcq
    prompt: >-
      A widow dies intestate, survived by a son, her mother and a brother. In most states, who
      inherits?
    options:
      - All three in equal shares
      - The son alone
      - The mother alone
      - The son and the mother equally
    answer: The son alone
    explanation: >-
      Descendants take to the exclusion of parents and siblings. The mother would inherit only
      if there were no descendants.
    authority: Uniform Probate Code § 2-103
  - id: probate-intestacy-no-descendants
    kind: mcq
    prompt: >-
      An unmarried, childless man dies intestate, survived by both parents, a sister and a grandmother.
      Under the Uniform Probate Code, who inherits?
    options:
      - His parents and sister equally
      - His sister
      - His grandmother and parents equally
      - His parents
    answer: His parents
    explanation: >-
      With no spouse or descendants, the estate goes to the parents. The sister takes nothing
      while both parents are living.
    authority: Uniform Probate Code § 2-103
  - id: probate-intestacy-branch-shares
    kind: mcq
    prompt: >-
      A $600,000 estate passes per stirpes. The decedent's daughter is living. His only other
      child, a son, died earlier and left three children. What does each of those three receive?
    options:
      - $100,000
      - $75,000
      - $200,000
      - $150,000
    answer: $100,000
    explanation: >-
      The estate splits into two branches of $300,000, and the son's children share his. A count
      of heads would give each of the four takers $150,000.
    authority: Law of succession
  - id: probate-intestacy-generation-shares
    kind: mcq
    prompt: >-
      A widow had three children. One survives her; the second left one child, and the third left
      three. Under per capita at each generation, what share does each of these four grandchildren
      take?
    options:
      - One-sixth
      - One-ninth
      - One-fifth
      - One-twelfth
    answer: One-sixth
    explanation: >-
      The living child takes a third, and the other two-thirds are pooled and split equally among
      the four grandchildren. One-ninth is what the three siblings would each get per stirpes.
    authority: Uniform Probate Code § 2-106
  - id: probate-intestacy-daughter-and-grandchildren
    kind: mcq
    prompt: >-
      A widower dies intestate, survived by his only daughter and her two children. What do the
      two grandchildren inherit?
    options:
      - One-quarter each
      - One-third each
      - Nothing
      - One-half each, held in trust
    answer: Nothing
    explanation: >-
      A descendant takes by representation only in place of a parent who has died. The living
      daughter takes the whole estate.
    authority: Uniform Probate Code § 2-103
  - id: probate-intestacy-three-day-survivor
    kind: mcq
    prompt: >-
      A wife dies intestate in a crash, and her husband dies of his injuries three days later.
      She has other heirs. Under the Uniform Probate Code, does he inherit from her?
    options:
      - Yes, because he outlived her
      - No, because they died from a common accident
      - Yes, because he survived her by more than 48 hours
      - No, because he did not survive her by 120 hours
    answer: No, because he did not survive her by 120 hours
    explanation: >-
      An heir must survive by 120 hours, or five days. Merely outliving the decedent was enough
      under the older rule.
    authority: Uniform Probate Code § 2-104
  - id: probate-intestacy-who-qualifies
    kind: mcq
    prompt: A man dies intestate with no spouse. In most states, which survivor inherits?
    options:
      - A partner who lived with him for ten years
      - A daughter whom he adopted as a teenager
      - A stepson whom he raised but did not adopt
      - The widow of his deceased son
    answer: A daughter whom he adopted as a teenager
    explanation: >-
      Adoption creates a full parent-child relationship for inheritance. A stepchild does not
      share with a child, however close the bond.
    authority: Law of succession, majority rule
  - id: probate-intestacy-killer-heir
    kind: mcq
    prompt: >-
      A son intentionally and feloniously kills his intestate mother. Under the Uniform Probate
      Code, what happens to his share?
    options:
      - It escheats to the state
      - It passes as if he had disclaimed it
      - It goes to him unless he is criminally convicted
      - It is held until he finishes his sentence
    answer: It passes as if he had disclaimed it
    explanation: >-
      A slayer forfeits all benefits from the victim's estate. A conviction is not required, since
      the probate court may decide the question by a preponderance.
    authority: Uniform Probate Code § 2-803
  - id: probate-intestacy-down-payment-gift
    kind: mcq
    prompt: >-
      A mother gives one of her two sons $40,000, and nothing is put in writing. She later dies
      intestate. Under the Uniform Probate Code, how does the gift affect his share?
    options:
      - Half of it is deducted
      - It has no effect
      - It must be repaid with interest
      - It is deducted in full
    answer: It has no effect
    explanation: >-
      A gift is an advancement only if a writing by the donor at the time, or by the heir, says
      so. The old common law presumed a deduction.
    authority: Uniform Probate Code § 2-109
  - id: probate-intestacy-refusing-inheritance
    kind: mcq
    prompt: >-
      A widower dies intestate. His only child, who has two children of her own, validly disclaims
      her inheritance. Who takes it?
    options:
      - The widower's siblings
      - Anyone whom she names in the disclaimer
      - Her children, as if she had died before him
      - The state, by escheat
    answer: Her children, as if she had died before him
    explanation: >-
      Disclaimed property passes as though the disclaimant had died first. She cannot direct where
      it goes.
    authority: Law of succession, majority rule
  - id: probate-intestacy-will-before-wedding
    kind: mcq
    prompt: >-
      A childless man makes a will leaving everything to a friend. Years later he marries, and
      he dies without providing for his wife. Under the Uniform Probate Code, what may she claim
      as an omitted spouse?
    options:
      - Only what the friend agrees to give
      - The share she would take by intestacy
      - A life estate in one-third of his land
      - Nothing, since the will came first
    answer: The share she would take by intestacy
    explanation: >-
      A spouse omitted from a premarital will takes an intestate share unless the omission was
      intended or otherwise provided for. A life estate in a third of the land is common-law dower.
    authority: Uniform Probate Code § 2-301
  - id: probate-intestacy-emptied-estate
    kind: mcq
    prompt: >-
      To defeat his wife's elective share, a husband moves most of his assets into a revocable
      trust for his brother. Under the Uniform Probate Code, are those assets counted?
    options:
      - No, if the trust is over two years old
      - Yes, as part of the augmented estate
      - No, because they pass outside probate
      - Yes, but only if she proves fraud
    answer: Yes, as part of the augmented estate
    explanation: >-
      The augmented estate includes nonprobate transfers such as revocable trusts. Avoiding probate
      therefore does not avoid the elective share.
    authority: Uniform Probate Code §§ 2-203, 2-205
  - id: probate-intestacy-out-of-state-land
    kind: mcq
    prompt: >-
      A woman domiciled in one state dies intestate owning a farm in another. Which law decides
      who inherits the farm?
    options:
      - That of the state where she happened to die
      - That of the state where most heirs live
      - That of the state of her domicile
      - That of the state where the farm lies
    answer: That of the state where the farm lies
    explanation: >-
      Land passes under the law of its location. The law of the domicile governs her personal
      property.
    authority: Common law, majority rule
  - id: probate-intestacy-separated-spouse
    kind: mcq
    prompt: >-
      A wife dies intestate two years after she and her husband informally separated. No court
      case was filed. Under the Uniform Probate Code, is he her surviving spouse?
    options:
      - No, because they had separate homes
      - Yes, because the marriage had not been legally ended
      - Yes, but only if she was still supporting him
      - No, because they lived apart for over a year
    answer: Yes, because the marriage had not been legally ended
    explanation: >-
      Spousal status ordinarily lasts until divorce or annulment. Living apart does not end it.
    authority: Uniform Probate Code § 2-802
  - id: probate-intestacy-community-half
    kind: mcq
    prompt: >-
      In a community property state, a husband's will leaves "all my property" to his brother.
      What can the will pass?
    options:
      - His separate property only
      - Half of his separate property only
      - His separate property and all of the community property
      - His separate property and half of the community property
    answer: His separate property and half of the community property
    explanation: >-
      Each spouse owns half of the community property and may leave that half by will. The survivor's
      half was never his to give.
    authority: Community property law
  - id: probate-intestacy-exhibit-stirpes-share
    kind: mcq
    prompt: >-
      The decedent in the exhibit left $360,000 "to my descendants, per stirpes." How much does
      Grandchild 2 receive?
    exhibit:
      file: family-tree.png
      altText: >-
        A family tree. The decedent had three children. Child A is living and has one child, Grandchild
        1. Child B died earlier, leaving Grandchild 2 and Grandchild 3. Child C died earlier,
        leaving Grandchild 4. All four grandchildren are living.
    options:
      - $72,000
      - $60,000
      - $80,000
      - $120,000
    answer: $60,000
    explanation: >-
      Each child's line takes one-third, or $120,000, and Child B's two children split that share.
      Grandchild 2 would receive $80,000 only if the deceased children's shares were pooled, as
      in distribution per capita at each generation.
    authority: Uniform Probate Code § 2-709(c)
  - id: probate-intestacy-exhibit-generation-share
    kind: mcq
    prompt: >-
      The decedent in the exhibit died unmarried and intestate, leaving $900,000. The state distributes
      per capita at each generation. How much does Grandchild 4 receive?
    exhibit:
      file: family-tree.png
      altText: >-
        A family tree. The decedent had three children. Child A is living and has one child, Grandchild
        1. Child B died earlier, leaving Grandchild 2 and Grandchild 3. Child C died earlier,
        leaving Grandchild 4. All four grandchildren are living.
    options:
      - $300,000
      - $150,000
      - $200,000
      - $225,000
    answer: $200,000
    explanation: >-
      Child A takes one-third, and the other $600,000 is pooled and divided equally among the
      three children of the deceased children. Grandchild 1 takes nothing because Child A is living.
      Grandchild 4 would take Child C's whole $300,000 under per stirpes distribution.
    authority: Uniform Probate Code § 2-106(b)
