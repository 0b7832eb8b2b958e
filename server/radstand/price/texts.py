from dataclasses import dataclass

from radstand.language import Language


@dataclass(frozen=True)
class PriceTexts:
    above_market: str
    below_market: str
    at_market: str
    just_over: str
    median: str
    estimate: str
    fair_range: str
    offer_basis: str
    middle_half: str
    wide_spread: str
    large_adjustments: str
    higher_mileage: str
    lower_mileage: str
    foreign_market: str
    too_few_offers: str
    foreign_currency: str
    missing_facts: str
    damage: str
    message_greeting: str
    message_evidence: str
    message_offer: str
    message_closing: str
    standard_questions: list[str]


ENGLISH_TEXTS = PriceTexts(
    above_market="The asking price is {percent}% above {market}.",
    below_market="The asking price is {percent}% below {market}.",
    at_market="The asking price matches {market}.",
    just_over="just over {percent}",
    median="the median of {price}",
    estimate="the AI’s estimate of {price}",
    fair_range="From {minimum} to {maximum} counts as fair.",
    offer_basis="We took the {count} most similar offers on {portals} and adjusted each price to "
    "this car’s age, mileage, power and gearbox.",
    middle_half="Half of the adjusted prices lie between {minimum} and {maximum}.",
    wide_spread="That is a wide spread: equipment and condition matter a lot for this model.",
    large_adjustments="The offers differ a lot from this car, so the adjustment is less certain.",
    higher_mileage="This car has done {distance}\u00a0km more than the typical offer. The verdict "
    "allows for that.",
    lower_mileage="This car has done {distance}\u00a0km less than the typical offer. The verdict "
    "allows for that.",
    foreign_market="The car is for sale abroad, but the offers are from the German market.",
    too_few_offers="We found too few comparable offers, so the AI estimated the value without "
    "seeing the asking price. Take it as a rough guide.",
    foreign_currency="We only have offers in euros, so the AI estimated the value in {currency} "
    "without seeing the asking price. Take it as a rough guide.",
    missing_facts="The year or the mileage is missing, which makes the verdict less reliable.",
    damage="The advert mentions damage, but the market price is that of an undamaged car.",
    message_greeting="Hello,\n\nI’m interested in your {car}. Is it still available? "
    "I have a few questions:",
    message_evidence="Comparable cars are currently offered for about {price}.",
    message_offer="If everything checks out on a test drive, I can offer you {price}.",
    message_closing="Kind regards",
    standard_questions=[
        "Is the service history complete, with invoices?",
        "Has the car had an accident or been repainted?",
        "Which faults does it have, and which repairs are due?",
        "How many owners has it had, and why is it being sold?",
        "Is a check at an independent workshop possible before the purchase?",
    ],
)

GERMAN_TEXTS = PriceTexts(
    above_market="Der Preis liegt {percent}\u00a0% über {market}.",
    below_market="Der Preis liegt {percent}\u00a0% unter {market}.",
    at_market="Der Preis entspricht {market}.",
    just_over="gut {percent}",
    median="dem Median von {price}",
    estimate="der KI-Schätzung von {price}",
    fair_range="Als fair gelten {minimum} bis {maximum}.",
    offer_basis="Wir haben die {count} ähnlichsten Angebote bei {portals} auf Alter, Laufleistung, "
    "Leistung und Getriebe dieses Autos umgerechnet.",
    middle_half="Die Hälfte der umgerechneten Preise liegt zwischen {minimum} und {maximum}.",
    wide_spread="Das ist eine große Spanne: Ausstattung und Zustand machen hier viel aus.",
    large_adjustments="Die Angebote weichen stark von diesem Auto ab. Die Umrechnung ist deshalb "
    "unsicherer.",
    higher_mileage="Dieses Auto ist {distance}\u00a0km mehr gelaufen als das typische Angebot. "
    "Das ist eingerechnet.",
    lower_mileage="Dieses Auto ist {distance}\u00a0km weniger gelaufen als das typische Angebot. "
    "Das ist eingerechnet.",
    foreign_market="Das Auto steht im Ausland, die Angebote stammen aber vom deutschen Markt.",
    too_few_offers="Wir haben zu wenige vergleichbare Angebote gefunden. Die KI hat den Wert "
    "geschätzt, ohne den Preis zu kennen. Nimm ihn als groben Anhaltspunkt.",
    foreign_currency="Wir haben nur Angebote in Euro. Die KI hat den Wert in {currency} "
    "geschätzt, ohne den Preis zu kennen. Nimm ihn als groben Anhaltspunkt.",
    missing_facts="Erstzulassung oder Kilometerstand fehlen. Die Bewertung ist deshalb ungenauer.",
    damage="Das Inserat nennt einen Schaden. Der Marktpreis gilt für ein unbeschädigtes Auto.",
    message_greeting="Guten Tag,\n\nich interessiere mich für Ihren {car}. Ist er noch zu haben? "
    "Ich habe ein paar Fragen:",
    message_evidence="Vergleichbare Autos werden zurzeit für rund {price} angeboten.",
    message_offer="Wenn bei der Probefahrt alles passt, kann ich Ihnen {price} anbieten.",
    message_closing="Viele Grüße",
    standard_questions=[
        "Ist das Serviceheft lückenlos, und gibt es die Rechnungen?",
        "Hatte das Auto einen Unfall, oder wurde es nachlackiert?",
        "Welche Mängel gibt es, und welche Reparaturen stehen an?",
        "Wie viele Vorbesitzer gab es, und warum wird das Auto verkauft?",
        "Ist vor dem Kauf ein Check in einer freien Werkstatt möglich?",
    ],
)

PRICE_TEXTS = {Language.ENGLISH: ENGLISH_TEXTS, Language.GERMAN: GERMAN_TEXTS}
