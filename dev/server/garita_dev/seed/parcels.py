from garita_dev.seed.complexes import Demo


def seed_parcels(demo: Demo) -> None:
    pass
