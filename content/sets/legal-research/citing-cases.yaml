id: legal-research-citing-cases
areaId: legal-research
title: Citing cases
order: 6
isPremium: true
keyRules:
  - >-
    A full case citation gives the case name, volume, reporter, first page, any specific page,
    and the court and year in parentheses.
  - Name only the first party on each side, and use only the surname of an individual.
  - Omit the court from the parenthetical only when the reporter already makes it clear.
  - >-
    After one full citation, use a short form that still identifies the case and the page.
  - A court's own citation rules take priority over any citation manual.
items:
  - id: legal-research-citing-cases-bluebook
    kind: term
    prompt: The Bluebook
    answer: >-
      The most widely used legal citation manual, compiled by the editors of four law reviews.
    explanation: Its Bluepages give the forms for court documents and memos.
    authority: The Bluebook
  - id: legal-research-citing-cases-alwd
    kind: term
    prompt: ALWD Guide
    answer: The citation manual produced by an association of legal writing professors.
    explanation: Its current forms are designed to match those of its better-known rival.
    authority: ALWD Guide to Legal Citation
  - id: legal-research-citing-cases-pinpoint
    kind: term
    prompt: Pinpoint citation
    answer: A reference to the exact page or paragraph on which a quotation or point appears.
    explanation: It is also called a pincite or jump cite.
    authority: The Bluebook, Rule 3.2
  - id: legal-research-citing-cases-parallel
    kind: term
    prompt: Parallel citation
    answer: A reference to the same opinion as printed in a different reporter.
    explanation: Some state courts require one for their own decisions.
    authority: The Bluebook, Rule 10.3.1
  - id: legal-research-citing-cases-neutral
    kind: term
    prompt: Public domain citation
    answer: >-
      A court-assigned reference by year, court and decision number that depends on no publisher's
      volumes.
    explanation: >-
      It is also called a neutral citation and usually points to paragraphs rather than pages.
    authority: The Bluebook, Rule 10.3.3
  - id: legal-research-citing-cases-subsequent-history
    kind: term
    prompt: Subsequent history
    answer: The later rulings in the same litigation, added after a case's citation.
    explanation: It is introduced by abbreviations such as aff'd and rev'd.
    authority: The Bluebook, Rule 10.7
  - id: legal-research-citing-cases-short-form
    kind: term
    prompt: Short form
    answer: An abbreviated reference used once an authority has been cited in full.
    explanation: It is proper only when the reader can easily tell which authority is meant.
    authority: The Bluebook, Rule 10.9
  - id: legal-research-citing-cases-in-re
    kind: term
    prompt: In re
    answer: >-
      A phrase in a case name, meaning "in the matter of," used when there are no formally opposing
      parties.
    explanation: It is common in probate, bankruptcy and juvenile cases.
    authority: The Bluebook, Rule 10.2.1
  - id: legal-research-citing-cases-ex-rel
    kind: term
    prompt: Ex rel.
    answer: >-
      An abbreviation in a case name showing that one party sues on behalf of or at the instance
      of another.
    explanation: It appears in whistleblower suits brought in the government's name.
    authority: The Bluebook, Rule 10.2.1
  - id: legal-research-citing-cases-sub-nom
    kind: term
    prompt: Sub nom.
    answer: An abbreviation showing that a case carried a different name at another stage.
    explanation: It is not needed when the parties' names are merely reversed.
    authority: The Bluebook, Rule 10.7.2
  - id: legal-research-citing-cases-italics
    kind: tf
    prompt: In a court document, the case name in a full citation is italicized or underlined.
    answer: true
    explanation: >-
      The treatment covers both parties' names and the "v." between them. The comma after the
      name, the volume, the reporter, the page and the year are in ordinary type.
    authority: The Bluebook, Bluepages B2
  - id: legal-research-citing-cases-year-argued
    kind: tf
    prompt: The year in a reported case's citation is the year in which the case was argued.
    answer: false
    explanation: >-
      The parenthetical gives the year of decision. A case argued in November and decided in March
      takes the later year.
    authority: The Bluebook, Rule 10.5
  - id: legal-research-citing-cases-first-party
    kind: tf
    prompt: >-
      The U.S. Supreme Court keeps the trial plaintiff first in a case name, whichever party sought
      review.
    answer: false
    explanation: >-
      The Court lists the petitioner first, and that may be the original defendant. The opinion
      must be read to learn who sued whom.
    authority: Legal research convention
  - id: legal-research-citing-cases-dissent-flag
    kind: tf
    prompt: A citation to a dissenting opinion must say so in a parenthetical.
    answer: true
    explanation: >-
      The form is the judge's name followed by a description, as in "(Harlan, J., dissenting)."
      Without it, the reader would assume that the point came from the majority.
    authority: The Bluebook, Rule 10.6.1
  - id: legal-research-citing-cases-three-reporters
    kind: tf
    prompt: >-
      The Bluebook calls for citing a U.S. Supreme Court case to all three of its reporters.
    answer: false
    explanation: >-
      The Bluebook calls for the United States Reports alone when the case appears there. An unofficial
      reporter is used when the official citation is not yet available.
    authority: The Bluebook, Table T1
  - id: legal-research-citing-cases-reading-numbers
    kind: mcq
    prompt: In "Brown v. Board of Education, 347 U.S. 483, 495 (1954)," what does 483 identify?
    options:
      - The volume of the reporter
      - The docket number
      - The page that is being cited
      - The page on which the case begins
    answer: The page on which the case begins
    explanation: >-
      The number right after the reporter is the first page of the case. The specific page cited
      is 495, and the volume is 347.
    authority: The Bluebook, Rules 3.2, 10.1
  - id: legal-research-citing-cases-local-conflict
    kind: mcq
    prompt: >-
      A state court's rule requires a citation format that differs from the Bluebook's. What should
      a paralegal use in a brief for that court?
    options:
      - The format that the court prescribes
      - The Bluebook format throughout the brief
      - Both formats, one after the other
      - The format used by the publisher
    answer: The format that the court prescribes
    explanation: >-
      A filing must comply with the rules of the court that receives it. The Bluebook itself tells
      practitioners to follow local requirements.
    authority: The Bluebook, Bluepages
  - id: legal-research-citing-cases-reversal-noted
    kind: mcq
    prompt: >-
      A citation ends "(9th Cir. 2010), rev'd on other grounds," followed by a Supreme Court citation.
      What does the phrase tell the reader?
    options:
      - The cited point was expressly approved
      - The judgment was overturned for a reason other than the cited point
      - The Ninth Circuit withdrew its opinion
      - A later, unrelated case rejected the rule
    answer: The judgment was overturned for a reason other than the cited point
    explanation: >-
      The higher court reversed in the same litigation, but on a different issue. That does not
      mean that it approved the point for which the case is cited.
    authority: The Bluebook, Rule 10.7
  - id: legal-research-citing-cases-database-only
    kind: mcq
    prompt: >-
      An unreported federal decision is available on Westlaw. Besides the case name, court and
      full date, what does its Bluebook citation include?
    options:
      - The headnote numbers
      - The docket number and the database identifier
      - The judge's name and courtroom
      - The date of the search
    answer: The docket number and the database identifier
    explanation: >-
      The docket number and the unique database number let a reader retrieve the decision. The
      date on which the researcher found it is not part of the citation.
    authority: The Bluebook, Rule 10.8.1
  - id: legal-research-citing-cases-supreme-form
    kind: mcq
    prompt: Which citation to a U.S. Supreme Court case is in Bluebook form, ignoring typeface?
    options:
      - Mapp v. State of Ohio, 367 U.S. 643 (1961)
      - Mapp v. Ohio, 367 U.S. 643 (U.S. 1961)
      - Mapp v. Ohio, 367 U.S. 643 (1961)
      - Mapp vs. Ohio, 367 U.S. 643 (1961)
    answer: Mapp v. Ohio, 367 U.S. 643 (1961)
    explanation: >-
      The form uses "v.," omits "State of" and gives only the year in parentheses. The court is
      not named because the reporter identifies it.
    authority: The Bluebook, Rules 10.2.1, 10.4
  - id: legal-research-citing-cases-many-parties
    kind: mcq
    prompt: >-
      A hypothetical caption reads "Maria T. Alvarez and John Reed, Plaintiffs, versus Peter Novak,
      et al., Defendants." What is the Bluebook case name?
    options:
      - Alvarez & Reed v. Novak
      - Maria T. Alvarez v. Peter Novak
      - Alvarez v. Novak, et al.
      - Alvarez v. Novak
    answer: Alvarez v. Novak
    explanation: >-
      Only the surname of the first party on each side is used. Words such as "et al." that indicate
      more parties are omitted.
    authority: The Bluebook, Rule 10.2.1
  - id: legal-research-citing-cases-page-range
    kind: mcq
    prompt: >-
      A paralegal cites a discussion that runs from page 1204 through page 1207. How is the span
      written in traditional Bluebook form?
    options:
      - 1204 through 1207
      - 1204-07
      - pp. 1204-07
      - 1204 et seq.
    answer: 1204-07
    explanation: >-
      Repeated digits are dropped, but the last two digits are kept. The abbreviation "pp." is
      not used in a case citation.
    authority: The Bluebook, Rule 3.2
  - id: legal-research-citing-cases-own-state
    kind: mcq
    prompt: >-
      A Bluebook citation refers to a hypothetical Vermont Supreme Court decision captioned "State
      of Vermont v. Daniel Price." What is the case name?
    options:
      - State v. Price
      - Vermont v. Price
      - State of Vt. v. Daniel Price
      - State of Vermont v. Price
    answer: State v. Price
    explanation: >-
      When the deciding court is in that state, only "State," "People" or "Commonwealth" is kept.
      The state's name would be used if the case went to the U.S. Supreme Court.
    authority: The Bluebook, Rule 10.2.1
  - id: legal-research-citing-cases-circuit-parenthetical
    kind: mcq
    prompt: >-
      Which parenthetical is in Bluebook form for a 2015 decision of the U.S. Court of Appeals
      for the Second Circuit?
    options:
      - (C.A.2 2015)
      - (2d Cir. 2015)
      - (2nd Cir. 2015)
      - (2015, 2d Circuit)
    answer: (2d Cir. 2015)
    explanation: >-
      Legal citations write "2d" and "3d" rather than "2nd" and "3rd." The court comes before
      the year, with no comma.
    authority: The Bluebook, Rules 6.2, 10.4
  - id: legal-research-citing-cases-later-reference
    kind: mcq
    prompt: >-
      A brief has cited Terry v. Ohio, 392 U.S. 1 (1968), in full and then cited another case.
      Which form properly cites page 21 of Terry next?
    options:
      - Id. at 21.
      - Ohio, 392 U.S. at 21.
      - Terry, 392 U.S. at 21.
      - Terry, supra, at page 21.
    answer: Terry, 392 U.S. at 21.
    explanation: >-
      The short form gives a distinctive party name, the volume, the reporter and "at" with the
      page. "Id." would point to the intervening case, and a government party's name is avoided.
    authority: The Bluebook, Rule 10.9
  - id: legal-research-citing-cases-missing-element
    kind: mcq
    prompt: >-
      A draft cites a hypothetical federal appellate case as "Lane v. Ortiz, 512 F.3d 210, 214
      (2008)." What is missing?
    options:
      - The docket number
      - The deciding court
      - The judge
      - A parallel citation
    answer: The deciding court
    explanation: >-
      The Federal Reporter covers every circuit, so the parenthetical must identify which one
      decided the case. Federal appellate cases need no parallel citation.
    authority: The Bluebook, Rule 10.4
  - id: legal-research-citing-cases-state-parenthetical
    kind: mcq
    prompt: A citation to the Pacific Reporter ends "(Kan. 1993)." Which court decided the case?
    options:
      - The federal district court in Kansas
      - The Kansas Court of Appeals
      - A Kansas trial court
      - The Kansas Supreme Court
    answer: The Kansas Supreme Court
    explanation: >-
      A state abbreviation standing alone means the state's highest court. The intermediate court
      would appear as "Kan. Ct. App."
    authority: The Bluebook, Rule 10.4
  - id: legal-research-citing-cases-spacing
    kind: mcq
    prompt: >-
      Which reporter abbreviation is spaced correctly under the Bluebook's standard spacing rule?
    options:
      - N. W. 2d
      - F. 3d
      - F. Supp. 2d
      - F. Supp.3d
    answer: F. Supp. 2d
    explanation: >-
      Adjacent single capitals and ordinals are closed up, as in "F.3d" and "N.W.2d." A longer
      abbreviation such as "Supp." takes a space on each side.
    authority: The Bluebook, Rule 6.1
  - id: legal-research-citing-cases-district-parenthetical
    kind: mcq
    prompt: A citation's parenthetical reads "(E.D. Pa. 2012)." Which court issued the decision?
    options:
      - A federal trial court in Pennsylvania
      - The federal appeals court for Pennsylvania
      - A state trial court in eastern Pennsylvania
      - A state appellate court
    answer: A federal trial court in Pennsylvania
    explanation: >-
      The abbreviation stands for the U.S. District Court for the Eastern District of Pennsylvania.
      The federal appeals court for that state would appear as "3d Cir."
    authority: The Bluebook, Rule 10.4
  - id: legal-research-citing-cases-old-denial
    kind: mcq
    prompt: >-
      A paralegal is citing a 1995 federal appellate decision. The Supreme Court denied certiorari
      in 1996, and the denial has no special relevance. What does the Bluebook direct?
    options:
      - Add "aff'd" and its citation
      - Add "cert. denied" and its citation
      - Omit the denial from the citation
      - Cite only the denial
    answer: Omit the denial from the citation
    explanation: >-
      A denial of discretionary review is omitted unless the decision is less than two years old
      or the denial is particularly relevant. An affirmance or reversal would be included.
    authority: The Bluebook, Rule 10.7
  - id: legal-research-citing-cases-footnote-cite
    kind: mcq
    prompt: >-
      A paralegal wants to cite footnote 4, which appears on page 152 of an opinion. Which pinpoint
      is in Bluebook form?
    options:
      - 152, fn. 4
      - 152 n.4
      - note 4 at 152
      - 152(4)
    answer: 152 n.4
    explanation: >-
      Give the page, a space and "n." joined directly to the note number. The abbreviation "fn."
      is not Bluebook form.
    authority: The Bluebook, Rule 3.2
