// Command contentctl is the content editor's command line.
package main

import (
	"fmt"
	"os"

	"pincite/server/internal/bank"
)

func main() {
	if len(os.Args) != 3 || os.Args[1] != "validate" {
		fmt.Fprintln(os.Stderr, "usage: contentctl validate <directory>")
		os.Exit(2)
	}
	if _, err := bank.Load(os.Args[2], bank.CheckStructure, bank.CheckReferences); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}
