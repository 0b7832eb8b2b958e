"""PROPERTY_SEED selects the first seed, and PROPERTY_RUN_COUNT the number of seeds."""

import os

FIRST_SEED = int(os.environ.get("PROPERTY_SEED", "1"))
SEEDS = range(FIRST_SEED, FIRST_SEED + int(os.environ.get("PROPERTY_RUN_COUNT", "1")))
