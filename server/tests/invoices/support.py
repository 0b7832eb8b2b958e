from dev.stand_ins.ai.invoice import build_invoice_reply
from dev.stand_ins.ai.request import AiRequest
from radstand.invoices.prompt import InvoiceReply
from radstand.invoices.service import evaluate_invoice
from radstand.language import Language

SAMPLE_REPLY = build_invoice_reply(AiRequest("invoice", Language.ENGLISH, "", []))


def build_line(total_cents, **fields):
    return {
        "description": "Brake pads",
        "type": "part",
        "is_fuel": False,
        "quantity": None,
        "unit": "piece",
        "unit_price_cents": None,
        "total_cents": total_cents,
        "market_min_euros": None,
        "market_max_euros": None,
        **fields,
    }


def evaluate_reply(**fields):
    """Evaluate a correct invoice of 100 euros net, after applying fields to it."""
    defaults = {
        "date": "2026-03-01",
        "lines": [build_line(100_00)],
        "net_cents": 100_00,
        "vat_cents": 19_00,
        "total_cents": 119_00,
    }
    return evaluate_invoice(InvoiceReply.model_validate(dict(SAMPLE_REPLY) | defaults | fields))
