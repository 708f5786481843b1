from holt.cli import main

main()
