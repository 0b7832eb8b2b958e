import logging


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s %(message)s")
    # Libraries stay at WARNING: httpx logs each request URL at INFO, including purchase tokens.
    logging.getLogger("radstand").setLevel(logging.INFO)
