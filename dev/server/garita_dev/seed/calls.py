from garita_dev.seed.complexes import Demo


def seed_calls(demo: Demo) -> None:
    pass
