class NotForSaleError(Exception):
    """The page states that the listing has ended or has no cash price; no other reader may try."""
