from garita_dev.seed.complexes import Demo


def seed_chat(demo: Demo) -> None:
    pass
