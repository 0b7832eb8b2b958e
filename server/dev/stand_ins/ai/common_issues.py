from dev.stand_ins.ai.request import AiRequest
from radstand.common_issues.prompt import CommonIssuesReply, IssueReply
from radstand.common_issues.schemas import IssueSeverity, Reliability

# Severity, mileage range in km, cost range in euros, title, symptoms and inspection tip.
ISSUES = [
    (
        IssueSeverity.MEDIUM,
        (60_000, 120_000),
        (450, 800),
        ("Leaking water pump", "Wasserpumpe undicht"),
        (
            "The coolant level drops slowly, and the engine bay smells sweet.",
            "Der Kühlmittelstand sinkt langsam, im Motorraum riecht es süßlich.",
        ),
        ("Look for pink crusts under the engine.", "Suche unter dem Motor nach rosa Krusten."),
    ),
    (
        IssueSeverity.HIGH,
        (90_000, 160_000),
        (1200, 2000),
        ("Worn dual clutch", "Doppelkupplung rupft"),
        (
            "With the automatic gearbox, the car judders when pulling away.",
            "Mit Automatikgetriebe ruckelt das Auto beim Anfahren.",
        ),
        ("Pull away gently uphill when warm.", "Fahre mit warmem Motor sanft am Berg an."),
    ),
    (
        IssueSeverity.LOW,
        (20_000, 70_000),
        (80, 250),
        ("Freezing touchscreen", "Touchscreen friert ein"),
        (
            "The display restarts or ignores touches.",
            "Das Display startet neu oder reagiert nicht.",
        ),
        ("Try every corner of the screen.", "Tippe jede Ecke des Bildschirms an."),
    ),
]
BUYER_ADVICE = [
    (
        "Ask for the invoices of every service.",
        "Lass dir die Rechnungen aller Inspektionen zeigen.",
    ),
    ("Start the test drive with a cold engine.", "Beginne die Probefahrt mit kaltem Motor."),
    ("For city driving, prefer the manual gearbox.", "Wähle für die Stadt lieber die Schaltung."),
]


def build_common_issues_reply(request: AiRequest) -> CommonIssuesReply:
    issues = [
        IssueReply(
            title=request.translate(*title),
            severity=severity,
            symptoms=request.translate(*symptoms),
            inspection_tip=request.translate(*inspection_tip),
            min_mileage_km=mileage_range[0],
            max_mileage_km=mileage_range[1],
            min_cost_euros=cost_range[0],
            max_cost_euros=cost_range[1],
        )
        for severity, mileage_range, cost_range, title, symptoms, inspection_tip in ISSUES
    ]
    return CommonIssuesReply(
        is_known_model=True,
        issues=issues,
        reliability=Reliability.AVERAGE,
        summary=request.translate(
            "Sample: a solid car if it was serviced on time. The gearbox is the one costly risk.",
            "Beispiel: Bei pünktlicher Wartung ein solides Auto. Teuer wird nur das Getriebe.",
        ),
        buyer_advice=[request.translate(*advice) for advice in BUYER_ADVICE],
    )
