id: legal-research-citators-and-searching
areaId: legal-research
title: Citators and online searching
order: 8
isPremium: true
keyRules:
  - >-
    Run every authority through a citator before relying on it, and again just before filing.
  - A citator symbol is a prompt to read the later authority, not a final answer.
  - >-
    A case is reversed on appeal in the same litigation, but overruled by a later decision in
    a different case.
  - >-
    Connectors control a search: OR broadens it, while AND, phrases and proximity limits narrow
    it.
  - >-
    Verify every citation and quotation in the source itself, including those that come from generative
    AI.
items:
  - id: legal-research-citators-and-searching-citator
    kind: term
    prompt: Citator
    answer: >-
      A service that lists the later sources referring to an authority and shows how they treated
      it.
    explanation: The best known are Shepard's on Lexis and KeyCite on Westlaw.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-citing-reference
    kind: term
    prompt: Citing reference
    answer: >-
      Any later case, brief or article that mentions the authority being checked, favorably or
      not.
    explanation: A list of them is a way to find newer cases on the same point.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-negative-treatment
    kind: term
    prompt: Negative treatment
    answer: Criticism, limitation or rejection of a decision by courts in other cases.
    explanation: It ranges from mild disagreement to outright overruling.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-cite-checking
    kind: term
    prompt: Cite-checking
    answer: >-
      Reviewing a document to confirm that each reference is accurate, supportive, valid and in
      proper form.
    explanation: It includes comparing every quotation with its source.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-boolean
    kind: term
    prompt: Boolean search
    answer: A query that combines words with logical operators such as AND, OR and NOT.
    explanation: >-
      It is also called a terms-and-connectors query, and it returns exactly the documents that
      meet its conditions.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-natural-language
    kind: term
    prompt: Natural language search
    answer: >-
      A query typed in ordinary words, with results ranked by an algorithm's estimate of relevance.
    explanation: It is handy at the start of a project, when the terms of art are still unknown.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-proximity
    kind: term
    prompt: Proximity connector
    answer: An operator requiring two words to appear within a set distance of each other.
    explanation: For example, /5 finds words within five words of each other.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-root-expander
    kind: term
    prompt: Root expander
    answer: A symbol placed after a word's stem to retrieve all of its endings.
    explanation: On Westlaw and Lexis it is the exclamation point.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-field-search
    kind: term
    prompt: Field search
    answer: A query confined to one part of a document, such as the party names or the judge.
    explanation: Lexis calls these parts segments.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-hallucination
    kind: term
    prompt: AI hallucination
    answer: >-
      Plausible but invented output from a text generator, such as a case that does not exist.
    explanation: Courts have sanctioned lawyers who filed such material without checking it.
    authority: Mata v. Avianca, Inc., 678 F. Supp. 3d 443 (S.D.N.Y. 2023)
  - id: legal-research-citators-and-searching-statutes-too
    kind: tf
    prompt: Citators can be used to check statutes and regulations as well as cases.
    answer: true
    explanation: >-
      They report amendments, repeals and decisions on a provision's validity. They also list
      the cases that cite it.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-no-flag
    kind: tf
    prompt: The absence of a negative citator symbol establishes that a case is still good law.
    answer: false
    explanation: >-
      A new statute or a decision that never cites the case can undermine it without triggering
      a symbol. Editors also make mistakes, so the issue itself must be researched.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-services-differ
    kind: tf
    prompt: Shepard's and KeyCite can assign different treatment labels to the same case.
    answer: true
    explanation: >-
      Each service applies its own editorial judgment and categories. The researcher settles the
      matter by reading the citing decision.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-free-cited-by
    kind: tf
    prompt: A free search engine's "cited by" list is the equivalent of a full citator report.
    answer: false
    explanation: >-
      Such a list shows citing documents but may miss appellate history and lacks comparable editorial
      analysis. It can fail to reveal that a case was overruled.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-not-connector
    kind: tf
    prompt: Excluding a word with a NOT connector can eliminate relevant cases.
    answer: true
    explanation: >-
      The connector drops every document containing the word, even in passing. Excluding "criminal"
      would lose a civil case that mentions a related prosecution.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-red-flag
    kind: mcq
    prompt: >-
      KeyCite shows a red flag on a case that a paralegal wants to cite for one of its three holdings.
      What should the paralegal do?
    options:
      - Discard the case without further reading
      - Cite the case to a different reporter
      - Read the negative authority to see which holding it affects
      - Cite the case, since flags are advisory
    answer: Read the negative authority to see which holding it affects
    explanation: >-
      A red flag means that the case is no longer good law on at least one point. The other holdings
      may stand, so discarding it unread could waste good authority.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-ai-results
    kind: mcq
    prompt: >-
      A generative AI tool gives a paralegal five case citations with quotations. What must happen
      before they go into a brief?
    options:
      - One must be spot-checked
      - Each case must be found and read in a reliable source
      - Their format must be corrected
      - The tool must confirm that they are real
    answer: Each case must be found and read in a reliable source
    explanation: >-
      These tools can invent cases and quotations, and the lawyer remains responsible for the
      filing. Asking the same tool to confirm its output verifies nothing.
    authority: ABA Formal Op. 512; Fed. R. Civ. P. 11(b)
  - id: legal-research-citators-and-searching-old-memo
    kind: mcq
    prompt: >-
      A paralegal is reusing research from a memo written 18 months ago for a brief due tomorrow.
      What is essential?
    options:
      - Changing the memo's date
      - Updating each authority and checking for newer law
      - Adding parallel citations
      - Confirming who wrote the memo
    answer: Updating each authority and checking for newer law
    explanation: >-
      Cases can be reversed and statutes amended at any time. That the authorities were valid
      when the memo was written says nothing about today.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-distinguished-label
    kind: mcq
    prompt: >-
      A citator reports that a later court "distinguished" the client's key case. What does that
      mean?
    options:
      - The later court declared it wrongly decided
      - The later court praised its reasoning
      - The later court found it inapplicable because of a difference
      - The later court vacated it
    answer: The later court found it inapplicable because of a difference
    explanation: >-
      Distinguishing a case leaves its rule intact but declines to apply it to different facts
      or issues. It is not a ruling that the case was wrong.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-later-case-rejects
    kind: mcq
    prompt: >-
      In 2022 a state supreme court, deciding an unrelated lawsuit, expressly rejects the rule
      of its own 1990 decision. How will a citator describe the 1990 case?
    options:
      - Overruled
      - Vacated
      - Reversed
      - Distinguished
    answer: Overruled
    explanation: >-
      A court overrules a precedent in a later, different case. Reversal happens on appeal within
      the same litigation.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-synonyms
    kind: mcq
    prompt: >-
      A paralegal wants cases that use any one of the words "physician," "doctor" and "surgeon."
      Which connector should join them?
    options:
      - OR
      - AND
      - NOT
      - /p
    answer: OR
    explanation: >-
      OR retrieves documents containing at least one of the words. AND would require all three
      to appear.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-stem-search
    kind: mcq
    prompt: >-
      On Westlaw or Lexis, which search term retrieves "negligent," "negligence" and "negligently"?
    options:
      - negligent!
      - '"negligence"'
      - negligence!
      - negligen!
    answer: negligen!
    explanation: >-
      The stem must not go past the last letter that all the variants share. The term negligent!
      would miss "negligence."
    authority: Legal research convention
  - id: legal-research-citators-and-searching-new-citing-cases
    kind: mcq
    prompt: >-
      A case will be pending for a year, and the attorney wants to learn promptly of any new treatment
      of a key precedent. What is the most efficient method?
    options:
      - Watch the opposing party's filings
      - Wait for the annual pocket part
      - Set a citator alert
      - Reread the precedent each month
    answer: Set a citator alert
    explanation: >-
      An alert sends notice automatically when new history or citing decisions appear. A pocket
      part can lag by a year.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-too-many-results
    kind: mcq
    prompt: >-
      A search for landlord AND mold returns 6,000 cases from across the country. Which change
      best focuses it on the client's problem?
    options:
      - Add secondary sources and all federal courts to the search
      - Change the query to landlord OR mold
      - Limit the jurisdiction and use landlord /p mold
      - Sort the results by date
    answer: Limit the jurisdiction and use landlord /p mold
    explanation: >-
      Filtering by jurisdiction and requiring the words to share a paragraph removes irrelevant
      results. OR would make the list longer.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-exact-phrase
    kind: mcq
    prompt: >-
      In a terms-and-connectors search, how does a paralegal retrieve the exact phrase last clear
      chance?
    options:
      - Put it in parentheses
      - Join the three words with the AND connector
      - Put it in quotation marks
      - Type it in capitals
    answer: Put it in quotation marks
    explanation: >-
      Quotation marks require the words to appear together and in order. AND finds them anywhere
      in the document.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-same-sentence
    kind: mcq
    prompt: What does the Westlaw query dog /s bite require?
    options:
      - Both words in the synopsis
      - Either word in singular form
      - Both words in the same section of the opinion
      - Both words in the same sentence
    answer: Both words in the same sentence
    explanation: >-
      The /s connector finds terms in one sentence, in either order. It does not refer to sections
      or to the synopsis.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-variable-letter
    kind: mcq
    prompt: >-
      A paralegal wants one Westlaw search term that finds both "woman" and "women." Which term
      uses the universal character to do so?
    options:
      - wom/n
      - '"woman"'
      - wom&n
      - wom*n
    answer: wom*n
    explanation: >-
      The asterisk stands for any single character in that position. The slash and ampersand are
      connectors between separate terms.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-superseded-label
    kind: mcq
    prompt: A citator marks a case "superseded by statute." What should the paralegal do next?
    options:
      - Cite the dissent instead
      - Read the statute and check its effective date
      - Look for the appeal that reversed it
      - Cite the case, because courts have the last word on the law
    answer: Read the statute and check its effective date
    explanation: >-
      The label means that later legislation changed the rule that the case applied. No appeal
      is involved, and the old rule may still govern earlier events.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-many-citing-cases
    kind: mcq
    prompt: >-
      A leading case has been cited 4,000 times, but the paralegal cares about only one of its
      points in one state. What is the best way to use the citator?
    options:
      - Filter by headnote and jurisdiction
      - Read the 50 most recent citing decisions nationwide
      - Read only the negative cases
      - Check the symbol and stop
    answer: Filter by headnote and jurisdiction
    explanation: >-
      Filters isolate the decisions that cite the case for the relevant point in the relevant
      courts. The newest decisions may concern entirely different issues.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-foundation-check
    kind: mcq
    prompt: >-
      A paralegal wants to see whether the cases on which an opinion relied have themselves been
      weakened. Which citator feature shows that?
    options:
      - The list of later citing references
      - The direct history
      - The case synopsis
      - The table of authorities
    answer: The table of authorities
    explanation: >-
      This feature lists the cases cited in the opinion with their current status. Citing references
      look the other way, to later sources that cite the opinion.
    authority: Legal research convention
  - id: legal-research-citators-and-searching-undated-website
    kind: mcq
    prompt: >-
      A general web search turns up the text of a state statute on an undated private website.
      What should the paralegal do before relying on it?
    options:
      - Record the site's address and the date of access in the memo
      - Find a blog that quotes it
      - Compare it with a current official source
      - Check that it ranks first in results
    answer: Compare it with a current official source
    explanation: >-
      A private copy may be outdated or inaccurate, so it must be checked against a source that
      states how current it is. Recording the address documents the source without making it reliable.
    authority: Legal research convention
