id: legal-research-regulations-and-rules
areaId: legal-research
title: Regulations, court rules and records
order: 4
isPremium: true
keyRules:
  - >-
    Federal regulations appear by date in the Federal Register and by subject in the Code of Federal
    Regulations.
  - >-
    Each print volume of the Code of Federal Regulations is revised once a year, so later changes
    must be checked.
  - >-
    A regulation's authority note leads to its statute, and its source note leads to the agency's
    explanation.
  - >-
    Research on a filing covers the national rules, the court's local rules and the judge's own
    orders.
  - Dockets and public records supply facts and filings that published opinions do not.
items:
  - id: legal-research-regulations-and-rules-cfr
    kind: term
    prompt: Code of Federal Regulations
    answer: >-
      The subject arrangement of the general and permanent rules of United States agencies.
    explanation: >-
      It is divided into 50 titles, which are subdivided into chapters, parts and sections.
    authority: 44 U.S.C. § 1510
  - id: legal-research-regulations-and-rules-lsa
    kind: term
    prompt: List of CFR Sections Affected
    answer: >-
      A monthly publication showing which agency rules have changed since their last annual printing.
    explanation: Known as the LSA, it gives the Federal Register page of each change.
    authority: Legal research convention
  - id: legal-research-regulations-and-rules-preamble
    kind: term
    prompt: Regulatory preamble
    answer: >-
      An agency's explanation of a rule's purpose and response to comments, printed ahead of the
      rule's text.
    explanation: It serves much the same research purpose as a statute's committee report.
    authority: 1 C.F.R. § 18.12
  - id: legal-research-regulations-and-rules-looseleaf
    kind: term
    prompt: Looseleaf service
    answer: >-
      A frequently updated publication that gathers statutes, rules, decisions and commentary
      on one field.
    explanation: >-
      It is common in heavily regulated fields such as tax and labor, and most are now also online.
    authority: Legal research convention
  - id: legal-research-regulations-and-rules-local-rules
    kind: term
    prompt: Local rules
    answer: >-
      Procedural requirements that one court adopts for all cases before it to supplement the
      national ones.
    explanation: They often govern page limits, formatting and motion schedules.
    authority: Fed. R. Civ. P. 83(a)
  - id: legal-research-regulations-and-rules-standing-order
    kind: term
    prompt: Standing order
    answer: An individual judge's directive that applies to every case assigned to that judge.
    explanation: It is usually posted on the judge's page of the court's website.
    authority: Fed. R. Civ. P. 83(b)
  - id: legal-research-regulations-and-rules-committee-notes
    kind: term
    prompt: Advisory committee notes
    answer: >-
      The drafters' explanations that accompany each federal procedural or evidence rule and its
      amendments.
    explanation: They are not binding, but courts give them considerable weight.
    authority: 28 U.S.C. § 2073(d)
  - id: legal-research-regulations-and-rules-docket-sheet
    kind: term
    prompt: Docket sheet
    answer: The clerk's chronological list of the filings and orders in one case.
    explanation: It shows the status of the case and the number needed to retrieve each document.
    authority: Fed. R. Civ. P. 79(a)
  - id: legal-research-regulations-and-rules-pacer
    kind: term
    prompt: PACER
    answer: The federal judiciary's fee-based online service for public viewing of case files.
    explanation: The name stands for Public Access to Court Electronic Records.
    authority: Legal research convention
  - id: legal-research-regulations-and-rules-edgar
    kind: term
    prompt: EDGAR
    answer: The Securities and Exchange Commission's free database of company filings.
    explanation: It is the place to find a public company's annual report on Form 10-K.
    authority: Legal research convention
  - id: legal-research-regulations-and-rules-title-numbers
    kind: tf
    prompt: >-
      A subject has the same title number in the Code of Federal Regulations as in the United
      States Code.
    answer: false
    explanation: >-
      The two sets are numbered independently, although a few titles match. Copyright statutes
      are in title 17, for example, while copyright regulations are in title 37.
    authority: Legal research convention
  - id: legal-research-regulations-and-rules-ecfr
    kind: tf
    prompt: >-
      The eCFR is updated more often than the annual edition of the Code of Federal Regulations
      but is not an official legal edition.
    answer: true
    explanation: >-
      The government updates the eCFR daily as an editorial compilation. The annual edition and
      the Federal Register remain the official sources.
    authority: Legal research convention
  - id: legal-research-regulations-and-rules-state-cases-on-pacer
    kind: tf
    prompt: PACER includes the case files of state trial courts.
    answer: false
    explanation: >-
      PACER covers federal district, bankruptcy and appellate courts. State files are obtained
      from each state's own system or clerk.
    authority: Legal research convention
  - id: legal-research-regulations-and-rules-judicial-notice
    kind: tf
    prompt: >-
      A federal statute requires courts to take judicial notice of the contents of the Federal
      Register.
    answer: true
    explanation: >-
      A party therefore need not prove them with evidence. They may be cited by volume and page.
    authority: 44 U.S.C. § 1507
  - id: legal-research-regulations-and-rules-same-revision-date
    kind: tf
    prompt: >-
      All titles of the print Code of Federal Regulations are revised as of January 1 each year.
    answer: false
    explanation: >-
      The titles are revised in four groups, as of January 1, April 1, July 1 and October 1. The
      date on the cover shows where updating must begin.
    authority: Legal research convention
  - id: legal-research-regulations-and-rules-rule-from-last-week
    kind: mcq
    prompt: >-
      An agency issued a final rule last week. Which official print source contains it now?
    options:
      - The Federal Register issue for that day
      - The annual C.F.R. volume
      - The Statutes at Large
      - The Congressional Record
    answer: The Federal Register issue for that day
    explanation: >-
      New rules appear first in the Federal Register, which is published each business day. They
      reach the print C.F.R. only at the title's next annual revision.
    authority: 44 U.S.C. § 1505
  - id: legal-research-regulations-and-rules-statute-to-regulation
    kind: mcq
    prompt: >-
      A paralegal has a United States Code citation and needs the regulations issued under it.
      Which finding aid makes that link?
    options:
      - The Parallel Table of Authorities and Rules
      - The Descriptive-Word Index
      - The National Reporter Blue Book
      - The popular name table
    answer: The Parallel Table of Authorities and Rules
    explanation: >-
      The table, in the C.F.R. Index and Finding Aids, lists code sections with the C.F.R. parts
      that rest on them. A popular name table leads only to statutes.
    authority: 1 C.F.R. § 8.5
  - id: legal-research-regulations-and-rules-proposed-text
    kind: mcq
    prompt: >-
      A client asks whether it must comply with a requirement that appears in the "Proposed Rules"
      section of the Federal Register. What should the research memo to the attorney say?
    options:
      - It binds once the comment period closes
      - It binds those who submitted comments
      - It binds from the date of publication
      - It does not bind unless a final rule adopts it and takes effect
    answer: It does not bind unless a final rule adopts it and takes effect
    explanation: >-
      A proposal only gives notice and invites comment, and it may be changed or dropped. The
      close of the comment period does not make it law.
    authority: 5 U.S.C. § 553
  - id: legal-research-regulations-and-rules-registered-agent
    kind: mcq
    prompt: >-
      A paralegal needs the exact legal name and registered agent of a corporation that the firm
      plans to sue. Where should the search begin?
    options:
      - The federal court's docket
      - The secretary of state's business records
      - The state's digest
      - The county recorder's index
    answer: The secretary of state's business records
    explanation: >-
      Corporations file this information with the state's business filing office, usually the
      secretary of state. The county recorder keeps land records.
    authority: Legal research convention
  - id: legal-research-regulations-and-rules-executive-orders
    kind: mcq
    prompt: In which title of the Code of Federal Regulations are executive orders compiled?
    options:
      - Title 26
      - Title 28
      - Title 3
      - Title 44
    answer: Title 3
    explanation: >-
      Title 3 is devoted to the President and compiles each year's orders and proclamations. Title
      28 contains Department of Justice regulations.
    authority: Legal research convention
  - id: legal-research-regulations-and-rules-public-comments
    kind: mcq
    prompt: >-
      An attorney wants to read the comments that industry groups submitted on a pending federal
      rule. Which site collects them?
    options:
      - Regulations.gov
      - The Supreme Court's site
      - The Congress.gov site
      - The eCFR website
    answer: Regulations.gov
    explanation: >-
      Regulations.gov hosts rulemaking dockets, including public comments, for most federal
      agencies. The eCFR gives the text of regulations, not the comments on them.
    authority: Legal research convention
  - id: legal-research-regulations-and-rules-power-to-issue
    kind: mcq
    prompt: >-
      A paralegal reading a C.F.R. part needs to know which statute empowered the agency to issue
      it. Where is that stated?
    options:
      - The authority note
      - The part's source note
      - The table of contents
      - The volume's revision date
    answer: The authority note
    explanation: >-
      The authority note cites the statutes on which the part rests. The source note cites the
      Federal Register issue in which it was published.
    authority: 1 C.F.R. § 21.40
  - id: legal-research-regulations-and-rules-state-agency-rule
    kind: mcq
    prompt: >-
      A client needs the state health department's current rules for day care centers. Which source
      for that state arranges them by subject?
    options:
      - Its administrative code
      - The Code of Federal Regulations
      - Its register of agency notices
      - Its annual volumes of session laws
    answer: Its administrative code
    explanation: >-
      A state's administrative code collects its agencies' rules by subject. Its register publishes
      proposals and changes by date.
    authority: Legal research convention
  - id: legal-research-regulations-and-rules-reading-cfr-cite
    kind: mcq
    prompt: In the citation 29 C.F.R. § 1604.11, what does "1604" identify?
    options:
      - The page
      - The chapter
      - The part
      - The title
    answer: The part
    explanation: >-
      The number before the decimal point is the part, and the whole number identifies a section
      within it. The title is 29.
    authority: 1 C.F.R. pt. 21
  - id: legal-research-regulations-and-rules-reading-register-cite
    kind: mcq
    prompt: In the citation 85 Fed. Reg. 1200, what does "85" identify?
    options:
      - The year of publication
      - The issuing agency
      - The title
      - The volume
    answer: The volume
    explanation: >-
      The Federal Register is cited by volume and page, with one volume for each year. Unlike
      the C.F.R., it has no subject titles.
    authority: The Bluebook, Rule 14.2
  - id: legal-research-regulations-and-rules-other-suits
    kind: mcq
    prompt: >-
      An attorney wants to know whether a company has been sued in any federal court in the country.
      Which tool is best?
    options:
      - The Federal Register index
      - A federal digest
      - The PACER Case Locator
      - A search of published opinions
    answer: The PACER Case Locator
    explanation: >-
      The Case Locator is a nationwide index of federal cases searchable by party. Most lawsuits
      never produce a published opinion.
    authority: Legal research convention
  - id: legal-research-regulations-and-rules-private-ruling
    kind: mcq
    prompt: >-
      A paralegal finds an IRS private letter ruling issued to another taxpayer on similar facts.
      What is its status?
    options:
      - It has the force of a regulation
      - It binds the Tax Court
      - It binds the IRS as to all similarly situated taxpayers
      - It may not be used as precedent
    answer: It may not be used as precedent
    explanation: >-
      Such a ruling may show the agency's thinking, but only its recipient may rely on it. Similar
      facts do not make it binding for anyone else.
    authority: 26 U.S.C. § 6110(k)(3)
  - id: legal-research-regulations-and-rules-treaty-status
    kind: mcq
    prompt: >-
      A paralegal must confirm that a treaty between the United States and another nation is still
      in effect. Which publication is meant for that?
    options:
      - Statutes at Large
      - U.S. Reports
      - United States Treaties and Other International Agreements
      - Treaties in Force
    answer: Treaties in Force
    explanation: >-
      The State Department's Treaties in Force lists the agreements that remain in effect. Collections
      of treaty texts show what was agreed but not whether it has ended.
    authority: Legal research convention
  - id: legal-research-regulations-and-rules-agency-decision
    kind: mcq
    prompt: >-
      An attorney wants the National Labor Relations Board's own decisions in unfair labor practice
      cases. Where should the paralegal look?
    options:
      - The labor title of the Code of Federal Regulations
      - The Board's reports or website
      - The United States Code
      - The Federal Supplement
    answer: The Board's reports or website
    explanation: >-
      Agencies publish their adjudicated decisions in their own reporters and online. The C.F.R.
      contains the Board's regulations, not its case decisions.
    authority: Legal research convention
  - id: legal-research-regulations-and-rules-rule-interpretation
    kind: mcq
    prompt: >-
      A paralegal needs an in-depth discussion of how courts apply Federal Rule of Civil Procedure
      15. Which source is best?
    options:
      - The Restatement of Torts
      - Federal Practice and Procedure
      - Black's Law Dictionary
      - The Code of Federal Regulations, title 28
    answer: Federal Practice and Procedure
    explanation: >-
      This treatise by Wright and Miller analyzes the federal rules one by one with extensive
      case citations. Court rules are not agency regulations and are not in the C.F.R.
    authority: Legal research convention
  - id: legal-research-regulations-and-rules-free-official-copy
    kind: mcq
    prompt: >-
      A paralegal needs a free, digitally authenticated PDF of a past annual edition of the C.F.R.
      Which site provides it?
    options:
      - PACER
      - GovInfo
      - Google Scholar
      - CourtListener
    answer: GovInfo
    explanation: >-
      GovInfo is the Government Publishing Office's repository of official federal publications.
      PACER holds court filings rather than regulations.
    authority: 44 U.S.C. § 4101
