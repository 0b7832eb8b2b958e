from decimal import Decimal

import pytest

from radstand.listings.price_mentions import is_cash_price_in_text


@pytest.mark.parametrize(
    "text",
    [
        "Preis: 11.900 € VB",
        "11900,- Euro",
        "für 11,9k",
        "EZ 05/2017 11.900 €",
        "BMW 320 11.900 €",
        "BMW 320 11 900 €",
        "11.900 € km-Stand 84.200",
        "Golf,2017,11900€",
        "10.000 € netto 11.900 € brutto",
        "11.900 € (10.000 € netto)",
        "11.900 € (netto 10.000 €)",
        "11.900 € mtl. 149 €",
        "11.900 € Finanzierung möglich",
        "Finanzierung\n11.900 €",
        "11.900 € Monatliche Rate ab 149 €",
        "Kein Export. 11.900 € VB",
        "kein Leasing 11.900 €",
        "Für Bastler oder Export 11.900 €",
        "Gewerbe/Export 11.900€",
        "aus Leasing 11.900 €",
        "11.900 € ohne MwSt.-Ausweis",
        "CHF 11´900",
        "statt 12.900 € nur 11.900 €",
    ],
)
def test_accepts_a_cash_price(text):
    assert is_cash_price_in_text(Decimal(11900), text)


@pytest.mark.parametrize(
    ("amount", "text"),
    [
        (11900, "Preis auf Anfrage"),
        (875, "1\u00a0875 €"),
        (11900, "Laufleistung 11.900 km"),
        (149, "16.950 €, mtl. 149 €"),
        (299, "299 € / Monat"),
        (299, "Leasingrate: 299 €"),
        (299, "299€/mtl."),
        (299, "48 x 299 €"),
        (299, "Leasing/Finanzierung 299 €"),
        (2017, "EZ 2017 VB"),
        (1968, "1968 ccm"),
        (10000, "10.000 € exklusive MwSt"),
        (10000, "10.000 € (Netto)"),
        (10000, "Nettopreis 10.000 €"),
        (10000, "10.000,- € zzgl. 19 % MwSt."),
        (6700, "Preis: Export 6.700 €"),
        (12900, "11.900 € statt 12.900 €"),
        (10000, "Preis (netto): 10.000 €"),
        (10000, "10.000 € zzgl. gesetzl. MwSt."),
        (1890, "1.890 € inkl. MwSt. pro Monat"),
        (1890, "Die Rate beträgt 1.890 €"),
        (31000, "Neupreis: 31.000 €"),
    ],
)
def test_rejects_an_absent_or_other_amount(amount, text):
    assert not is_cash_price_in_text(Decimal(amount), text)
